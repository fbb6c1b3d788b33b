paths:
  /pending-actions:
    get:
      operationId: getPendingActions
      summary: Summarizes the work that waits for the caller as a manager
      parameters:
        - $ref: '#/components/parameters/VenueFilter'
      responses:
        '200':
          description: The summary
          content: { application/json: { schema: { $ref: '#/components/schemas/PendingActions' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PendingDayOffs:
      type: object
      required: [count]
      properties:
        count: { type: integer }
        oldestCreatedAt: { $ref: '#/components/schemas/Instant' }
    PendingReports:
      type: object
      required: [count, titles]
      properties:
        count: { type: integer }
        titles: { type: array, description: The newest three., items: { type: string } }
    PendingFlaggedEntries:
      type: object
      required: [count, flags]
      properties:
        count: { type: integer }
        flags:
          { type: array, description: Each flag once., items: { $ref: '#/components/schemas/ReviewFlag' } }
    PendingCorrections:
      type: object
      required: [count, userNames]
      properties:
        count: { type: integer }
        userNames: { type: array, description: At most three., items: { type: string } }
    UnpublishedWeek:
      type: object
      description: A week at an active venue that is not fully published.
      required: [venueId, venueName, week, draftCount]
      properties:
        venueId: { $ref: '#/components/schemas/Id' }
        venueName: { type: string }
        week: { $ref: '#/components/schemas/Date' }
        draftCount: { type: integer }
    PendingActions:
      type: object
      required: [dayOffs, reports, flaggedEntries, corrections, shiftTransferCount, unpublishedWeeks]
      properties:
        dayOffs: { $ref: '#/components/schemas/PendingDayOffs' }
        reports: { $ref: '#/components/schemas/PendingReports' }
        flaggedEntries: { $ref: '#/components/schemas/PendingFlaggedEntries' }
        corrections: { $ref: '#/components/schemas/PendingCorrections' }
        shiftTransferCount: { type: integer, description: Claims that wait for approval. }
        unpublishedWeeks:
          type: array
          description: Next week, at each venue that has drafts or no shifts in it.
          items: { $ref: '#/components/schemas/UnpublishedWeek' }
        currentWeekDrafts:
          type: array
          description: This week, at each venue with drafts that have not ended. Omitted if there are none.
          items: { $ref: '#/components/schemas/UnpublishedWeek' }
          x-go-type-skip-optional-pointer: true
