paths:
  /me/day-offs:
    get:
      operationId: listOwnDayOffs
      summary: Lists the caller's requests, newest first
      parameters:
        - name: from
          in: query
          description: Omits requests that end before this date.
          schema: { $ref: '#/components/schemas/Date' }
        - name: to
          in: query
          description: Omits requests that start after this date.
          schema: { $ref: '#/components/schemas/Date' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of requests
          content: { application/json: { schema: { $ref: '#/components/schemas/DayOffList' } } }
        default: { $ref: '#/components/responses/Error' }
  /day-offs:
    get:
      operationId: listDayOffs
      summary: Lists the requests of the people at the caller's venues, newest first
      parameters:
        - $ref: '#/components/parameters/VenueFilter'
        - name: status
          in: query
          description: Omit for every status.
          schema: { type: array, items: { $ref: '#/components/schemas/DayOffStatus' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of requests
          content: { application/json: { schema: { $ref: '#/components/schemas/DayOffList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createDayOff
      summary: Requests at most 30 days off for the caller
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateDayOffRequest' } } }
      responses:
        '201':
          description: The pending request
          content: { application/json: { schema: { $ref: '#/components/schemas/DayOff' } } }
        default: { $ref: '#/components/responses/Error' }
  /day-offs/{id}:
    get:
      operationId: getDayOff
      summary: Returns a request to its requester or to a manager of one of their venues
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The request
          content: { application/json: { schema: { $ref: '#/components/schemas/DayOff' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateDayOff
      summary: Approves, rejects, cancels or revokes a request
      description: |
        A manager sets a pending request to approved or rejected, and revokes an approved one by setting it to
        cancelled. The requester sets a pending request to cancelled. Any other change gets 409 with the current
        state in details. If the days span the payroll lock, a revocation moves the locked days to a new approved
        request, and an approval gets 422 day_off_partly_locked.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateDayOffRequest' } } }
      responses:
        '200':
          description: The updated request
          content: { application/json: { schema: { $ref: '#/components/schemas/DayOff' } } }
        default: { $ref: '#/components/responses/Error' }
  /absences:
    post:
      operationId: recordAbsence
      summary: Records approved days off for an employee, for example after a sick call
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RecordAbsenceRequest' } } }
      responses:
        '201':
          description: The approved days off
          content: { application/json: { schema: { $ref: '#/components/schemas/DayOff' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DayOffType: { type: string, enum: [personal, sick, vacation] }
    DayOffStatus: { type: string, enum: [pending, approved, rejected, cancelled] }
    DayOff:
      type: object
      required:
        [id, userId, userName, venueIds, from, to, type, reason, status, isRecorded, comment, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        venueIds:
          type: array
          description: The requester's current venues.
          items: { $ref: '#/components/schemas/Id' }
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        type: { $ref: '#/components/schemas/DayOffType' }
        reason: { type: string }
        status: { $ref: '#/components/schemas/DayOffStatus' }
        isRecorded: { type: boolean, description: A manager recorded it; the employee did not request it. }
        decidedBy: { $ref: '#/components/schemas/Id' }
        decidedByName: { type: string }
        decidedAt: { $ref: '#/components/schemas/Instant' }
        comment: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
        impact: { $ref: '#/components/schemas/DayOffImpact' }
    DayOffImpact:
      type: object
      description: Sent to managers and owners only, for a pending or approved request.
      required: [shifts, otherVenueShiftCount, absentColleagues]
      properties:
        shifts:
          type: array
          description: The requester's draft and published shifts on these days at the caller's venues.
          items: { $ref: '#/components/schemas/ShiftSummary' }
        otherVenueShiftCount:
          type: integer
          description: The requester's published shifts on these days at venues that the caller does not manage.
        absentColleagues: { type: array, items: { $ref: '#/components/schemas/AbsentColleague' } }
    AbsentColleague:
      type: object
      description: Another pending or approved request that shares a day and one of the caller's venues.
      required: [dayOffId, userId, userName, from, to, status, sharesPosition]
      properties:
        dayOffId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/DayOffStatus' }
        sharesPosition: { type: boolean }
    DayOffList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DayOff' } }
        nextCursor: { type: string }
    CreateDayOffRequest:
      type: object
      required: [from, to, type]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        type: { $ref: '#/components/schemas/DayOffType' }
        reason:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: max=2000 }
    RecordAbsenceRequest:
      type: object
      required: [userId, from, to, type]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        type: { $ref: '#/components/schemas/DayOffType' }
        reason:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: max=2000 }
    UpdateDayOffRequest:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/DayOffStatus' }
        comment:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: max=2000 }
