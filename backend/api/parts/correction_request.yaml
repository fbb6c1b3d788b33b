paths:
  /correction-requests:
    get:
      operationId: listPendingCorrectionRequests
      summary: Lists the pending correction requests that the caller may decide
      parameters:
        - $ref: '#/components/parameters/VenueFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The requests, newest first
          content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequestList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCorrectionRequest
      summary: Asks a manager to correct or add one of the caller's entries
      description: >-
        entryId or entryClientId names a wrong entry, whose venue then replaces venueId. The request is for a missing
        entry without them, if the entry is voided, or if no entry has entryClientId because its clock-in was refused.
        A new request cancels the pending one for the same entry.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateCorrectionRequest' } } }
      responses:
        '200':
          description: The request
          content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/correction-requests:
    get:
      operationId: listOwnCorrectionRequests
      summary: Lists the caller's correction requests
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The requests, newest first
          content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequestList' } } }
        default: { $ref: '#/components/responses/Error' }
  /correction-requests/{id}:
    get:
      operationId: getCorrectionRequest
      summary: Returns a correction request, to its requester and to the managers of its venue
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The request
          content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequestDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: decideCorrectionRequest
      summary: Approves or rejects a pending correction request
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DecideCorrectionRequest' } } }
      responses:
        '200':
          description: The request
          content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /correction-requests/{id}/cancel:
    post:
      operationId: cancelCorrectionRequest
      summary: Withdraws the caller's pending correction request
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The request
          content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequest' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    CorrectionRequestStatus: { type: string, enum: [pending, approved, rejected, cancelled] }
    CorrectionDecision: { type: string, enum: [approved, rejected] }
    CorrectionRequest:
      type: object
      description: A request for a missing entry has no entryId until it is approved.
      required:
        [
          id,
          userId,
          userName,
          venueId,
          venueName,
          workDate,
          clockInAt,
          clockOutAt,
          reason,
          status,
          comment,
          isPayrollLocked,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        venueId: { $ref: '#/components/schemas/Id' }
        venueName: { type: string }
        entryId: { $ref: '#/components/schemas/Id' }
        workDate: { $ref: '#/components/schemas/Date' }
        clockInAt: { $ref: '#/components/schemas/Instant' }
        clockOutAt: { $ref: '#/components/schemas/Instant' }
        reason: { type: string }
        status: { $ref: '#/components/schemas/CorrectionRequestStatus' }
        decidedByName: { type: string }
        decidedAt: { $ref: '#/components/schemas/Instant' }
        comment: { type: string }
        isPayrollLocked:
          { type: boolean, description: 'Approval would change a locked date, so only an owner decides.' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    CorrectionRequestList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CorrectionRequest' } }
        nextCursor: { type: string }
    CorrectionRequestDetail:
      type: object
      description: overlappingEntryId is present only if the caller may read that entry.
      required: [request, hasOverlap, canDecide]
      properties:
        request: { $ref: '#/components/schemas/CorrectionRequest' }
        entry: { $ref: '#/components/schemas/TimeEntry' }
        hasOverlap:
          {
            type: boolean,
            description: 'The request is pending and its times overlap another entry of the requester.',
          }
        overlappingEntryId: { $ref: '#/components/schemas/Id' }
        canDecide: { type: boolean }
    CreateCorrectionRequest:
      type: object
      required: [venueId, clockInAt, clockOutAt, reason]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        venueId: { $ref: '#/components/schemas/Id' }
        entryId: { $ref: '#/components/schemas/Id' }
        entryClientId: { $ref: '#/components/schemas/Id' }
        clockInAt: { $ref: '#/components/schemas/Instant' }
        clockOutAt: { $ref: '#/components/schemas/Instant' }
        reason: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=2000' } }
    DecideCorrectionRequest:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/CorrectionDecision' }
        comment:
          {
            type: string,
            x-go-type-skip-optional-pointer: true,
            x-oapi-codegen-extra-tags: { validate: 'max=2000' },
          }
