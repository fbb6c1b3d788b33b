paths:
  /live-board:
    get:
      operationId: getLiveBoard
      summary: Returns who is clocked in, who is late, who missed a shift, and who starts later today
      parameters:
        - $ref: '#/components/parameters/VenueFilter'
      responses:
        '200':
          description: The board
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveBoard' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    LiveBoardEntry:
      type: object
      description: An open time entry, with the published shift that it covers.
      required: [entryId, userId, userName, venueId, venueName, clockInAt, flags, isOverdue]
      properties:
        entryId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        venueId: { $ref: '#/components/schemas/Id' }
        venueName: { type: string }
        clockInAt: { $ref: '#/components/schemas/Instant' }
        shiftId: { $ref: '#/components/schemas/Id' }
        positionName: { type: string }
        flags: { type: array, items: { $ref: '#/components/schemas/ReviewFlag' } }
        isOverdue: { type: boolean, description: 'Open for 16 hours or more.' }
    LiveBoardShift:
      type: object
      description: A published shift that no time entry covers.
      required:
        [shiftId, userId, userName, venueId, venueName, positionName, startAt, endAt, lateMinutes, hasDayOff]
      properties:
        shiftId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        venueId: { $ref: '#/components/schemas/Id' }
        venueName: { type: string }
        positionName: { type: string }
        startAt: { $ref: '#/components/schemas/Instant' }
        endAt: { $ref: '#/components/schemas/Instant' }
        lateMinutes: { type: integer, description: 'Minutes since startAt, at least 1; 0 unless running.' }
        hasDayOff:
          { type: boolean, description: 'The employee has an approved absence on the date of the shift.' }
    LiveBoard:
      type: object
      required: [generatedAt, working, missing, upcoming]
      properties:
        generatedAt: { $ref: '#/components/schemas/Instant' }
        working: { type: array, items: { $ref: '#/components/schemas/LiveBoardEntry' } }
        missing: { type: array, items: { $ref: '#/components/schemas/LiveBoardShift' } }
        missed:
          type: array
          description: Unresolved shifts that ended in the last 48 hours, newest first. Omitted if there are none.
          items: { $ref: '#/components/schemas/LiveBoardShift' }
          x-go-type-skip-optional-pointer: true
        upcoming: { type: array, items: { $ref: '#/components/schemas/LiveBoardShift' } }
