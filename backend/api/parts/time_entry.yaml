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
