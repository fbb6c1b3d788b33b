paths:
  /shifts/auto-fill:
    post:
      operationId: autoFillWeek
      summary: Assigns a week's unassigned drafts, which stay drafts
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VenueWeekRequest' } } }
      responses:
        '200':
          description: What was assigned, and why the rest was not
          content: { application/json: { schema: { $ref: '#/components/schemas/AutoFillResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /shifts/auto-fill/undo:
    post:
      operationId: undoAutoFill
      summary: Unassigns the drafts of an auto-fill that have not changed since
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UndoAutoFillRequest' } } }
      responses:
        '200':
          description: How many were unassigned
          content: { application/json: { schema: { $ref: '#/components/schemas/UndoAutoFillResult' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ShiftVersion:
      type: object
      required: [id, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        version: { type: integer }
    AutoFillConstraint: { type: string, enum: [dayOff, unavailable, overlap, rest] }
    UnfilledReason:
      type: object
      description: How many employees of the shift's venue and position a constraint excludes.
      required: [constraint, employeeCount]
      properties:
        constraint: { $ref: '#/components/schemas/AutoFillConstraint' }
        employeeCount: { type: integer }
    UnfilledShift:
      type: object
      required: [id, positionName, date, startAt, endAt, reasons]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        positionName: { type: string }
        templateName: { $ref: '#/components/schemas/ShiftTemplateName' }
        date: { $ref: '#/components/schemas/Date' }
        startAt: { $ref: '#/components/schemas/Instant' }
        endAt: { $ref: '#/components/schemas/Instant' }
        reasons:
          type: array
          description: Empty if no employee of the venue holds the position.
          items: { $ref: '#/components/schemas/UnfilledReason' }
    AutoFillResult:
      type: object
      required: [assigned, unfilled]
      properties:
        assigned: { type: array, items: { $ref: '#/components/schemas/ShiftVersion' } }
        unfilled: { type: array, items: { $ref: '#/components/schemas/UnfilledShift' } }
    UndoAutoFillRequest:
      type: object
      required: [venueId, week, assigned]
      properties:
        venueId: { $ref: '#/components/schemas/Id' }
        week: { $ref: '#/components/schemas/Date' }
        assigned:
          type: array
          description: As auto-fill returned it.
          items: { $ref: '#/components/schemas/ShiftVersion' }
    UndoAutoFillResult:
      type: object
      required: [unassignedCount]
      properties:
        unassignedCount: { type: integer }
