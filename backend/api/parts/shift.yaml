paths:
  /shifts:
    get:
      operationId: getScheduleWeek
      summary: Returns a venue's draft and published shifts of one week, with its employees and planned totals
      parameters:
        - $ref: '#/components/parameters/VenueId'
        - name: week
          in: query
          required: true
          description: The Monday's date.
          schema: { $ref: '#/components/schemas/Date' }
      responses:
        '200':
          description: The week
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleWeek' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createShift
      summary: Adds a draft shift, which may conflict
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateShiftRequest' } } }
      responses:
        '201':
          description: The draft
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
        default: { $ref: '#/components/responses/Error' }
  /shifts/batch:
    post:
      operationId: createShifts
      summary: Adds draft shifts at one venue within 31 days, all or none
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateShiftsRequest' } } }
      responses:
        '201':
          description: The drafts in time order
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftList' } } }
        default: { $ref: '#/components/responses/Error' }
  /shifts/copy:
    post:
      operationId: copyPreviousWeek
      summary: Copies the shifts of the week before `week` as drafts
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VenueWeekRequest' } } }
      responses:
        '200':
          description: What was copied and skipped
          content: { application/json: { schema: { $ref: '#/components/schemas/CopyWeekResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /shifts/clear:
    post:
      operationId: clearDrafts
      summary: Deletes draft shifts of a week
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClearDraftsRequest' } } }
      responses:
        '200':
          description: How many were deleted
          content: { application/json: { schema: { $ref: '#/components/schemas/ClearDraftsResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /shifts/publish:
    post:
      operationId: publishWeek
      summary: Publishes a week's drafts and notifies their employees
      description: While the week has conflicts it returns 409 schedule_conflicts, with their shift ids as details.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VenueWeekRequest' } } }
      responses:
        '200':
          description: What was published
          content: { application/json: { schema: { $ref: '#/components/schemas/PublishWeekResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /shifts/{id}:
    get:
      operationId: getShift
      summary: Returns a shift to its venue's managers and, unless it is a draft, to its employee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The shift
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateShift
      summary: Edits, moves or reassigns a shift
      description: A change to a published shift applies at once, notifies those affected, and gets 409 if it conflicts.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateShiftRequest' } } }
      responses:
        '200':
          description: The updated shift
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDraft
      summary: Deletes a draft shift
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: version, in: query, required: true, schema: { type: integer } }
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }
  /shifts/{id}/cancel:
    post:
      operationId: cancelShift
      summary: Cancels a published shift and notifies its employee
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CancelShiftRequest' } } }
      responses:
        '200':
          description: The cancelled shift
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
        default: { $ref: '#/components/responses/Error' }
  /shifts/{id}/candidates:
    get:
      operationId: listShiftCandidates
      summary: Lists the venue's other employees who can take a shift without a conflict
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Holders of the position first, then by fewest warnings and fewest planned minutes
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftCandidateList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ShiftConflictType:
      type: string
      description: |
        overlap: another shift at the same venue. busy: a published shift at another venue.
        dayOff: an approved day off. employeeLeft: the employee is inactive or has left the venue.
      enum: [overlap, busy, dayOff, employeeLeft]
    ShiftConflict:
      type: object
      description: For overlap and busy, startAt and endAt are the other shift's.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/ShiftConflictType' }
        startAt: { $ref: '#/components/schemas/Instant' }
        endAt: { $ref: '#/components/schemas/Instant' }
    ShiftWarningType:
      { type: string, enum: [overtime, shortRest, otherVenueDraft, pendingDayOff, unavailable] }
    ShiftWarning:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/ShiftWarningType' }
        durationMinutes: { type: integer, description: The length of the overtime or of the rest. }
    Shift:
      type: object
      description: |
        A superset of ShiftSummary. Only the venue's managers receive conflicts and warnings. skippedStartTime and
        skippedEndTime hold the time as it was entered, and are present only if a DST change skipped it.
      required:
        [
          id,
          venueId,
          venueName,
          positionId,
          positionName,
          date,
          startAt,
          endAt,
          status,
          note,
          version,
          conflicts,
          warnings,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        venueId: { $ref: '#/components/schemas/Id' }
        venueName: { type: string }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string, description: 'Absent, like userId, for an unassigned shift.' }
        positionId: { $ref: '#/components/schemas/Id' }
        positionName: { type: string }
        templateId: { $ref: '#/components/schemas/Id' }
        templateName: { $ref: '#/components/schemas/ShiftTemplateName' }
        date: { $ref: '#/components/schemas/Date' }
        startAt: { $ref: '#/components/schemas/Instant' }
        endAt: { $ref: '#/components/schemas/Instant' }
        skippedStartTime: { $ref: '#/components/schemas/TimeOfDay' }
        skippedEndTime: { $ref: '#/components/schemas/TimeOfDay' }
        status: { $ref: '#/components/schemas/ShiftStatus' }
        note: { type: string }
        version: { type: integer }
        conflicts: { type: array, items: { $ref: '#/components/schemas/ShiftConflict' } }
        warnings: { type: array, items: { $ref: '#/components/schemas/ShiftWarning' } }
    ShiftList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
    ScheduleDayOff:
      type: object
      description: An approved or pending day-off request. Both dates are inclusive.
      required: [from, to, isApproved]
      properties:
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        isApproved: { type: boolean }
    BusyPeriod:
      type: object
      description: The times of a draft or published shift at another venue.
      required: [date, startAt, endAt]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        startAt: { $ref: '#/components/schemas/Instant' }
        endAt: { $ref: '#/components/schemas/Instant' }
    ScheduleEmployee:
      type: object
      required:
        [id, displayName, isSchedulable, positionIds, plannedMinutes, overtimeMinutes, dayOffs, busyPeriods]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        isSchedulable:
          { type: boolean, description: False for someone who has left but has shifts in the week. }
        positionIds:
          type: array
          description: The positions held, the most worked in the previous eight weeks first.
          items: { $ref: '#/components/schemas/Id' }
        plannedMinutes: { type: integer, description: At all venues. }
        overtimeMinutes:
          { type: integer, description: The part of plannedMinutes above the weekly threshold. }
        dayOffs: { type: array, items: { $ref: '#/components/schemas/ScheduleDayOff' } }
        busyPeriods: { type: array, items: { $ref: '#/components/schemas/BusyPeriod' } }
        availability: { $ref: '#/components/schemas/Availability' }
    ScheduleTotals:
      type: object
      description: The venue's assigned shifts, priced like worked hours.
      required: [plannedMinutes, overtimeMinutes, costCents]
      properties:
        plannedMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        costCents: { $ref: '#/components/schemas/Cents' }
    ScheduleWeek:
      type: object
      required: [items, employees, totals, previousWeekShiftCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        employees: { type: array, items: { $ref: '#/components/schemas/ScheduleEmployee' } }
        totals: { $ref: '#/components/schemas/ScheduleTotals' }
        previousWeekShiftCount: { type: integer }
    CreateShiftRequest:
      type: object
      description: |
        Give templateId, or startTime and endTime; an endTime before startTime is on the next day.
        Omit userId for an unassigned shift.
      required: [venueId, positionId, date]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        venueId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        positionId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/Date' }
        templateId: { $ref: '#/components/schemas/Id' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        note: { type: string, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=2000' } }
    CreateShiftsRequest:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/CreateShiftRequest' }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=1000,dive' }
    UpdateShiftRequest:
      type: object
      description: Omitted fields keep their values.
      required: [version]
      properties:
        version: { type: integer }
        userId: { $ref: '#/components/schemas/Id' }
        unassign:
          type: boolean
          description: Removes the employee. Not allowed with userId.
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: 'excluded_with=UserID' }
        positionId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/Date' }
        templateId: { $ref: '#/components/schemas/Id' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        note: { type: string, x-oapi-codegen-extra-tags: { validate: 'omitempty,max=2000' } }
    CancelShiftRequest:
      type: object
      required: [version]
      properties:
        version: { type: integer }
    VenueWeekRequest:
      type: object
      description: week is the Monday's date.
      required: [venueId, week]
      properties:
        venueId: { $ref: '#/components/schemas/Id' }
        week: { $ref: '#/components/schemas/Date' }
    ClearDraftsRequest:
      type: object
      required: [venueId, week]
      properties:
        venueId: { $ref: '#/components/schemas/Id' }
        week: { $ref: '#/components/schemas/Date' }
        shiftIds:
          type: array
          description: Omit for all of the week's drafts. An id that is not one of them is ignored.
          items: { $ref: '#/components/schemas/Id' }
    ClearDraftsResult:
      type: object
      required: [deletedCount]
      properties:
        deletedCount: { type: integer }
    CopyWeekResult:
      type: object
      required:
        [
          shiftIds,
          unassignedCount,
          formerEmployeeNames,
          cancelledCount,
          alreadyPresentCount,
          invalidLengthCount,
        ]
      properties:
        shiftIds: { type: array, description: The new drafts., items: { $ref: '#/components/schemas/Id' } }
        unassignedCount:
          { type: integer, description: New drafts that are unassigned because their employee left. }
        formerEmployeeNames: { type: array, items: { type: string } }
        cancelledCount: { type: integer, description: Skipped. }
        alreadyPresentCount: { type: integer, description: Skipped. }
        invalidLengthCount:
          { type: integer, description: Skipped because a DST change takes them outside 1 to 16 h. }
    PublishWeekResult:
      type: object
      required: [publishedCount, notifiedCount]
      properties:
        publishedCount: { type: integer }
        notifiedCount: { type: integer }
    ShiftCandidate:
      type: object
      required: [userId, displayName, holdsPosition, plannedMinutes, warnings]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        holdsPosition: { type: boolean }
        plannedMinutes:
          { type: integer, description: 'In the week of the shift at all venues, without the shift.' }
        warnings: { type: array, items: { $ref: '#/components/schemas/ShiftWarning' } }
    ShiftCandidateList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShiftCandidate' } }
