paths:
  /hours:
    get:
      operationId: getHoursReport
      summary: Returns hours and cost per employee for a period of at most 366 days
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/VenueFilter'
      responses:
        '200':
          description: The report
          content: { application/json: { schema: { $ref: '#/components/schemas/HoursReport' } } }
        default: { $ref: '#/components/responses/Error' }
  /hours/{id}:
    get:
      operationId: getEmployeeHours
      summary: Returns one employee's row with its time entries
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/VenueFilter'
      responses:
        '200':
          description: The employee's hours
          content: { application/json: { schema: { $ref: '#/components/schemas/EmployeeHours' } } }
        default: { $ref: '#/components/responses/Error' }
  /missed-shifts:
    get:
      operationId: listMissedShifts
      summary: Returns the period's published shifts that ended without hours or an absence, on unlocked dates
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/VenueFilter'
      responses:
        '200':
          description: The missed shifts
          content: { application/json: { schema: { $ref: '#/components/schemas/MissedShiftList' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/hours:
    get:
      operationId: getOwnHours
      summary: Returns the caller's hours and time entries at every venue, without money
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The caller's hours
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnHours' } } }
        default: { $ref: '#/components/responses/Error' }
  /payroll/sheet:
    get:
      operationId: getPayrollSheet
      summary: Returns the figures to export, through yesterday at the latest
      description: >-
        Refused with 409 `payroll_unreviewed`, whose details are a list of UnreviewedItem, or with 409
        `payroll_unreviewed_other_venue` if an item at a venue outside the caller's scope can change the overtime.
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/VenueFilter'
      responses:
        '200':
          description: The sheet
          content: { application/json: { schema: { $ref: '#/components/schemas/PayrollSheet' } } }
        default: { $ref: '#/components/responses/Error' }
  /payroll/csv:
    get:
      operationId: exportPayrollCsv
      summary: Returns the payroll sheet as a CSV file in the Accept-Language locale
      description: Refused like getPayrollSheet.
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/VenueFilter'
        - { name: layout, in: query, required: true, schema: { $ref: '#/components/schemas/CsvLayout' } }
      responses:
        '200':
          description: The file
          content: { application/json: { schema: { $ref: '#/components/schemas/CsvFile' } } }
        default: { $ref: '#/components/responses/Error' }
  /payroll/lock:
    post:
      operationId: lockPayroll
      summary: Locks the organization's hours and cost through a past date
      description: Owners only. Refused with 409 `payroll_unreviewed`, like getPayrollSheet.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LockPayrollRequest' } } }
      responses:
        '200':
          description: The organization with its new lock
          content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
        default: { $ref: '#/components/responses/Error' }
  /payroll/reopen:
    post:
      operationId: reopenPayroll
      summary: Reopens locked dates
      description: Owners only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReopenPayrollRequest' } } }
      responses:
        '200':
          description: The organization with its remaining lock, if any
          content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    HoursTotals:
      type: object
      description: The sum of the rows.
      required: [regularMinutes, overtimeMinutes, costCents]
      properties:
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        costCents: { $ref: '#/components/schemas/Cents' }
    DayOffCounts:
      type: object
      description: Approved calendar days off within the period.
      required: [personal, sick, vacation]
      properties:
        personal: { type: integer }
        sick: { type: integer }
        vacation: { type: integer }
    HoursRow:
      type: object
      required:
        [userId, userName, active, regularMinutes, overtimeMinutes, costCents, hourlyRatesCents, daysOff]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        employeeNumber: { type: string }
        active: { type: boolean }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        costCents: { $ref: '#/components/schemas/Cents' }
        hourlyRatesCents:
          type: array
          description: The rates that priced the row's entries, in time order.
          items: { $ref: '#/components/schemas/Cents' }
        daysOff: { $ref: '#/components/schemas/DayOffCounts' }
    UnreviewedItemKind: { type: string, enum: [openEntry, flaggedEntry, correctionRequest] }
    UnreviewedItem:
      type: object
      description: A time entry or correction request that blocks an export and a lock.
      required: [kind, id, userId, userName, venueName, workDate, clockInAt, flags]
      properties:
        kind: { $ref: '#/components/schemas/UnreviewedItemKind' }
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        venueName: { type: string }
        workDate: { $ref: '#/components/schemas/Date' }
        clockInAt: { $ref: '#/components/schemas/Instant' }
        clockOutAt: { $ref: '#/components/schemas/Instant' }
        flags: { type: array, items: { $ref: '#/components/schemas/ReviewFlag' } }
    HoursReport:
      type: object
      required: [rows, totals, unreviewedItems]
      properties:
        rows:
          type: array
          description: Everyone with hours, days off or unreviewed items in the period, by name.
          items: { $ref: '#/components/schemas/HoursRow' }
        totals: { $ref: '#/components/schemas/HoursTotals' }
        unreviewedItems: { type: array, items: { $ref: '#/components/schemas/UnreviewedItem' } }
    MissedShiftList:
      type: object
      required: [count, items]
      properties:
        count: { type: integer }
        items:
          type: array
          description: The newest 50.
          items: { $ref: '#/components/schemas/LiveBoardShift' }
    HoursEntry:
      type: object
      description: A time entry with its counted minutes, which are zero while it is open or voided.
      required: [entry, regularMinutes, overtimeMinutes]
      properties:
        entry: { $ref: '#/components/schemas/TimeEntry' }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
    EmployeeHours:
      type: object
      required: [row, entries, pendingRequests]
      properties:
        row: { $ref: '#/components/schemas/HoursRow' }
        entries: { type: array, items: { $ref: '#/components/schemas/HoursEntry' } }
        pendingRequests: { type: array, items: { $ref: '#/components/schemas/UnreviewedItem' } }
    OwnHours:
      type: object
      required: [regularMinutes, overtimeMinutes, entries, pendingRequests]
      properties:
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        entries: { type: array, items: { $ref: '#/components/schemas/HoursEntry' } }
        pendingRequests: { type: array, items: { $ref: '#/components/schemas/UnreviewedItem' } }
    PayrollSheet:
      type: object
      required: [organization, venueNames, from, to, isPartial, createdAt, rows, totals]
      properties:
        organization: { $ref: '#/components/schemas/Organization' }
        venueNames: { type: array, items: { type: string } }
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        isPartial: { type: boolean, description: The requested period has not ended; `to` is yesterday. }
        createdAt: { $ref: '#/components/schemas/Instant' }
        rows: { type: array, items: { $ref: '#/components/schemas/HoursRow' } }
        totals: { $ref: '#/components/schemas/HoursTotals' }
    CsvLayout: { type: string, enum: [summary, entries] }
    CsvFile:
      type: object
      description: A file inside JSON, because HTTP clients drop a leading byte order mark from a text body.
      required: [fileName, content]
      properties:
        fileName: { type: string }
        content: { type: string, description: Save as UTF-8. It starts with a byte order mark. }
    LockPayrollRequest:
      type: object
      required: [through]
      properties:
        through: { $ref: '#/components/schemas/Date' }
    ReopenPayrollRequest:
      type: object
      description: Dates before `from` stay locked. Without `from`, every date is reopened.
      required: [reason]
      properties:
        from: { $ref: '#/components/schemas/Date' }
        reason: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=2000' } }
