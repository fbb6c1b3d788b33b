openapi: 3.0.3
info:
  title: Tapshift API
  version: 1.0.0
  description: |
    Money is integer cents, durations are minutes, instants are RFC 3339 and dates are YYYY-MM-DD in the
    organization's timezone. Error messages are in the Accept-Language locale. An id outside the caller's
    scope gets 404.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: checkHealth
      summary: Reports that the process is running
      security: []
      responses:
        '200': { description: Running }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: checkReadiness
      summary: Reports that the database answers
      security: []
      responses:
        '200': { description: Ready }
        '503': { description: The database does not answer }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    VenueId: { name: venueId, in: query, required: true, schema: { $ref: '#/components/schemas/Id' } }
    VenueFilter:
      name: venueId
      in: query
      description: Omit for all of the caller's venues.
      schema: { $ref: '#/components/schemas/Id' }
    From: { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
    To:
      name: to
      in: query
      required: true
      description: Inclusive.
      schema: { $ref: '#/components/schemas/Date' }
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor.
      schema: { type: string }
  responses:
    Error:
      description: A refusal or failure
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    Id: { type: string, format: uuid }
    Date:
      type: string
      format: date
      x-go-type: calendar.Date
      x-go-type-import: { path: tapshift/backend/internal/calendar }
    TimeOfDay:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      x-go-type: calendar.TimeOfDay
      x-go-type-import: { path: tapshift/backend/internal/calendar }
    Instant: { type: string, format: date-time }
    Cents: { type: integer, format: int64 }
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: For the user. }
        fields:
          type: object
          description: A message for each invalid request field, by JSON path.
          additionalProperties: { type: string }
          x-go-type-skip-optional-pointer: true
        details:
          description: Depends on code. For stale_version, the item's current state.
    LiveTopic:
      type: string
      description: A group of data that a live event invalidates.
      enum: [profile, schedule, dayOffs, timeEntries, finance, reports, notifications]
    NotificationRefType:
      type: string
      description: What refId identifies. For scheduleWeek it is the Monday's date, otherwise an id.
      enum: [scheduleWeek, shift, dayOff, timeEntry, correctionRequest, issueReport, shiftTransfer]
