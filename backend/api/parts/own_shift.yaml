paths:
  /me/shifts:
    get:
      operationId: listOwnShifts
      summary: Lists the caller's published shifts that start in a range of at most 62 days
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The shifts in time order
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftSummaryList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ShiftStatus: { type: string, enum: [draft, published, cancelled] }
    ShiftSummary:
      type: object
      description: A shift as an employee sees it.
      required: [id, venueId, venueName, positionId, positionName, date, startAt, endAt, status, note]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        venueId: { $ref: '#/components/schemas/Id' }
        venueName: { type: string }
        positionId: { $ref: '#/components/schemas/Id' }
        positionName: { type: string }
        templateName: { $ref: '#/components/schemas/ShiftTemplateName' }
        date: { $ref: '#/components/schemas/Date' }
        startAt: { $ref: '#/components/schemas/Instant' }
        endAt: { $ref: '#/components/schemas/Instant' }
        status: { $ref: '#/components/schemas/ShiftStatus' }
        note: { type: string }
    ShiftSummaryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShiftSummary' } }
