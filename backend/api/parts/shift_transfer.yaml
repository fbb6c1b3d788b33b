paths:
  /me/claimable-shifts:
    get:
      operationId: listClaimableShifts
      summary: Lists the unassigned and offered shifts of the next 62 days that the caller can work
      responses:
        '200':
          description: The shifts in time order
          content: { application/json: { schema: { $ref: '#/components/schemas/ClaimableShiftList' } } }
        default: { $ref: '#/components/responses/Error' }
  /shifts/{id}/claim:
    post:
      operationId: claimShift
      summary: Claims an unassigned shift, or accepts a colleague's offer of a shift
      description: The first claim wins and later ones get 409. Repeating one's own claim returns the same transfer.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClaimShiftRequest' } } }
      responses:
        '200':
          description: The transfer; approved if the shift was unassigned and causes no overtime, otherwise pending
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftTransfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/shift-transfers:
    get:
      operationId: listOwnShiftTransfers
      summary: Lists the caller's offers and claims, newest first
      parameters:
        - $ref: '#/components/parameters/ShiftTransferStatusFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of transfers
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftTransferList' } } }
        default: { $ref: '#/components/responses/Error' }
  /shift-transfers:
    get:
      operationId: listShiftTransfers
      summary: Lists the transfers at the caller's venues, newest first
      parameters:
        - $ref: '#/components/parameters/VenueFilter'
        - $ref: '#/components/parameters/ShiftTransferStatusFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of transfers
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftTransferList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: offerShift
      summary: Offers one of the caller's published shifts to their colleagues
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OfferShiftRequest' } } }
      responses:
        '201':
          description: The offered transfer
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftTransfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /shift-transfers/{id}:
    get:
      operationId: getShiftTransfer
      summary: Returns a transfer to its two parties, the venue's managers and, while offered, qualified colleagues
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The transfer
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftTransfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /shift-transfers/{id}/decision:
    post:
      operationId: decideShiftTransfer
      summary: Approves or rejects a pending transfer; approval reassigns the shift
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DecideShiftTransferRequest' } } }
      responses:
        '200':
          description: The decided transfer
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftTransfer' } } }
        default: { $ref: '#/components/responses/Error' }
  /shift-transfers/{id}/withdraw:
    post:
      operationId: withdrawShiftTransfer
      summary: Withdraws the caller's offer or claim; an offer whose claim is withdrawn is offered again
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Withdrawn }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ShiftTransferStatusFilter:
      name: status
      in: query
      description: Omit for every status.
      schema: { type: array, items: { $ref: '#/components/schemas/ShiftTransferStatus' } }
  schemas:
    ShiftTransferStatus:
      type: string
      description: |
        offered waits for a colleague and pending for a manager. Both become expired when the shift is edited,
        reassigned or cancelled, or starts.
      enum: [offered, pending, approved, rejected, cancelled, expired]
    ShiftTransfer:
      type: object
      description: An offer of a shift, or without fromUserId a claim of an unassigned shift.
      required: [id, shift, shiftVersion, status, note, comment, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        shift: { $ref: '#/components/schemas/ShiftSummary' }
        shiftVersion: { type: integer }
        fromUserId: { $ref: '#/components/schemas/Id' }
        fromUserName: { type: string }
        toUserId: { $ref: '#/components/schemas/Id' }
        toUserName: { type: string }
        status: { $ref: '#/components/schemas/ShiftTransferStatus' }
        note: { type: string }
        decidedBy: { $ref: '#/components/schemas/Id' }
        decidedByName: { type: string }
        comment: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
        impact: { $ref: '#/components/schemas/ShiftTransferImpact' }
    ShiftTransferImpact:
      type: object
      description: What approval would do. Sent to the venue's managers only, for a pending transfer.
      required: [plannedMinutes, addedOvertimeMinutes, removedOvertimeMinutes, hasConflict, hasShortRest]
      properties:
        plannedMinutes: { type: integer, description: The recipient's week with this shift. }
        addedOvertimeMinutes: { type: integer, description: For the recipient. }
        removedOvertimeMinutes: { type: integer, description: For the employee who offers the shift. }
        hasConflict: { type: boolean, description: The recipient can no longer work the shift. }
        hasShortRest: { type: boolean }
    ShiftTransferList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShiftTransfer' } }
        nextCursor: { type: string }
    ClaimableShift:
      type: object
      required: [shift, shiftVersion, causesOvertime]
      properties:
        shift: { $ref: '#/components/schemas/ShiftSummary' }
        shiftVersion: { type: integer }
        offeredByName: { type: string, description: Absent for an unassigned shift. }
        offerNote: { type: string }
        causesOvertime: { type: boolean }
    ClaimableShiftList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClaimableShift' } }
    ClaimShiftRequest:
      type: object
      required: [version]
      properties:
        version: { type: integer, description: The shiftVersion that the caller saw. }
    OfferShiftRequest:
      type: object
      required: [shiftId]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        shiftId: { $ref: '#/components/schemas/Id' }
        note:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: max=2000 }
    DecideShiftTransferRequest:
      type: object
      required: [isApproved, toUserId]
      properties:
        isApproved: { type: boolean }
        toUserId:
          description: The recipient that the caller saw. Another one gets 409.
          allOf: [{ $ref: '#/components/schemas/Id' }]
        comment:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: max=2000 }
