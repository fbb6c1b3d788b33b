paths:
  /time-entries/manual:
    post:
      operationId: createManualEntry
      summary: Adds a time entry for an employee, also one who has left
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateManualEntryRequest' } } }
      responses:
        '200':
          description: The entry
          content: { application/json: { schema: { $ref: '#/components/schemas/TimeEntry' } } }
        default: { $ref: '#/components/responses/Error' }
  /time-entries/flagged:
    get:
      operationId: listFlaggedEntries
      summary: Lists the entries with review flags that the caller may change
      parameters:
        - $ref: '#/components/parameters/VenueFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The entries, newest first
          content: { application/json: { schema: { $ref: '#/components/schemas/FlaggedEntryList' } } }
        default: { $ref: '#/components/responses/Error' }
  /time-entries/employees:
    get:
      operationId: listEntryEmployees
      summary: Lists the people for whom the caller may add an entry at a venue
      parameters:
        - $ref: '#/components/parameters/VenueId'
      responses:
        '200':
          description: The people by name, former employees last
          content: { application/json: { schema: { $ref: '#/components/schemas/EntryEmployeeList' } } }
        default: { $ref: '#/components/responses/Error' }
  /time-entries/{id}:
    get:
      operationId: getTimeEntry
      summary: Returns an entry with its history, to its employee and to the managers of its venue
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The entry
          content: { application/json: { schema: { $ref: '#/components/schemas/TimeEntryDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: correctTimeEntry
      summary: Changes the times of an entry and clears its flags
      description: >-
        With clockOutAt, an open entry is closed. Only an open entry may omit it, and then stays open.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectTimeEntryRequest' } } }
      responses:
        '200':
          description: The entry
          content: { application/json: { schema: { $ref: '#/components/schemas/TimeEntry' } } }
        default: { $ref: '#/components/responses/Error' }
  /time-entries/{id}/void:
    post:
      operationId: voidTimeEntry
      summary: Removes an entry from hours and cost, and keeps it on record
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VoidTimeEntryRequest' } } }
      responses:
        '200':
          description: The entry
          content: { application/json: { schema: { $ref: '#/components/schemas/TimeEntry' } } }
        default: { $ref: '#/components/responses/Error' }
  /time-entries/{id}/accept:
    post:
      operationId: acceptTimeEntry
      summary: Clears the flags of an entry without changing its times
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AcceptTimeEntryRequest' } } }
      responses:
        '200':
          description: The entry
          content: { application/json: { schema: { $ref: '#/components/schemas/TimeEntry' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    TimeEntryStatus: { type: string, enum: [open, closed, corrected, voided] }
    ReviewFlag: { type: string, enum: [offSite, missedClockOut, lateClockOut, clockSkew, mockLocation] }
    TimeEntry:
      type: object
      required:
        [
          id,
          clientId,
          userId,
          userName,
          venueId,
          venueName,
          workDate,
          clockInAt,
          status,
          flags,
          correctionReason,
          version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        venueId: { $ref: '#/components/schemas/Id' }
        venueName: { type: string }
        shiftId: { $ref: '#/components/schemas/Id' }
        shiftStartAt: { $ref: '#/components/schemas/Instant' }
        shiftEndAt: { $ref: '#/components/schemas/Instant' }
        positionName: { type: string }
        workDate: { $ref: '#/components/schemas/Date' }
        clockInAt: { $ref: '#/components/schemas/Instant' }
        clockInDistanceM: { type: number, format: double }
        clockInAccuracyM: { type: number, format: double }
        clockInSyncedAt: { $ref: '#/components/schemas/Instant' }
        clockOutAt: { $ref: '#/components/schemas/Instant' }
        clockOutDistanceM: { type: number, format: double }
        clockOutAccuracyM: { type: number, format: double }
        clockOutSyncedAt: { $ref: '#/components/schemas/Instant' }
        status: { $ref: '#/components/schemas/TimeEntryStatus' }
        flags:
          type: array
          description: The flags that no manager has cleared yet.
          items: { $ref: '#/components/schemas/ReviewFlag' }
        correctedBy: { $ref: '#/components/schemas/Id' }
        correctionReason: { type: string }
        version: { type: integer }
    FlaggedEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimeEntry' } }
        nextCursor: { type: string }
    TimeEntryAction:
      type: string
      enum: [clockIn, clockOut, flagOverdue, closeOverdue, add, close, correct, void, accept]
    TimeEntrySnapshot:
      type: object
      description: One version of an entry.
      required: [clockInAt, status, flags]
      properties:
        clockInAt: { $ref: '#/components/schemas/Instant' }
        clockOutAt: { $ref: '#/components/schemas/Instant' }
        status: { $ref: '#/components/schemas/TimeEntryStatus' }
        flags: { type: array, items: { $ref: '#/components/schemas/ReviewFlag' } }
    TimeEntryChange:
      type: object
      required: [action, reason, after, createdAt]
      properties:
        action: { $ref: '#/components/schemas/TimeEntryAction' }
        actorName: { type: string, description: Absent for a background job. }
        reason: { type: string }
        before: { $ref: '#/components/schemas/TimeEntrySnapshot' }
        after: { $ref: '#/components/schemas/TimeEntrySnapshot' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    TimeEntryDetail:
      type: object
      required: [entry, history, isPayrollLocked, canChange]
      properties:
        entry: { $ref: '#/components/schemas/TimeEntry' }
        history:
          {
            type: array,
            description: 'Every change, oldest first.',
            items: { $ref: '#/components/schemas/TimeEntryChange' },
          }
        pendingRequest: { $ref: '#/components/schemas/CorrectionRequest' }
        isPayrollLocked: { type: boolean }
        canChange:
          { type: boolean, description: 'Whether the caller may correct, void or accept the entry now.' }
    EntryEmployee:
      type: object
      required: [id, displayName, isFormer]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        isFormer: { type: boolean, description: 'Deactivated, or no longer assigned to the venue.' }
    EntryEmployeeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EntryEmployee' } }
    CreateManualEntryRequest:
      type: object
      required: [userId, venueId, clockInAt, clockOutAt, reason]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        venueId: { $ref: '#/components/schemas/Id' }
        clockInAt: { $ref: '#/components/schemas/Instant' }
        clockOutAt: { $ref: '#/components/schemas/Instant' }
        reason: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=2000' } }
    CorrectTimeEntryRequest:
      type: object
      required: [clockInAt, reason, version]
      properties:
        clockInAt: { $ref: '#/components/schemas/Instant' }
        clockOutAt: { $ref: '#/components/schemas/Instant' }
        reason: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=2000' } }
        version: { type: integer }
    VoidTimeEntryRequest:
      type: object
      required: [reason, version]
      properties:
        reason: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=2000' } }
        version: { type: integer }
    AcceptTimeEntryRequest:
      type: object
      required: [version]
      properties:
        version: { type: integer }
