paths:
  /time-entries:
    post:
      operationId: clockIn
      summary: Records the caller's clock-in
      description: |
        A repeated clientId returns the entry of its first request. An entry that was open for 16 hours at
        deviceTime is closed at zero minutes. Refusals: 422 too_far and accuracy_too_low (details is a
        FixMeasurement), 422 venue_closed, device_time_ahead and device_time_expired, 409 already_clocked_in,
        time_already_recorded and payroll_locked.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClockInRequest' } } }
      responses:
        '200':
          description: The entry
          content: { application/json: { schema: { $ref: '#/components/schemas/TimeEntry' } } }
        default: { $ref: '#/components/responses/Error' }
  /time-entries/clock-out:
    post:
      operationId: clockOut
      summary: Records the caller's clock-out
      description: |
        A repeated clientId returns the entry. A fix outside the geofence is accepted and flagged. Refusals:
        422 clock_out_overdue, device_time_ahead and device_time_expired, 409 already_clocked_out,
        time_already_recorded and payroll_locked.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClockOutRequest' } } }
      responses:
        '200':
          description: The entry
          content: { application/json: { schema: { $ref: '#/components/schemas/TimeEntry' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/clock:
    get:
      operationId: getClockState
      summary: Returns whether the caller is clocked in
      responses:
        '200':
          description: The clock state
          content: { application/json: { schema: { $ref: '#/components/schemas/ClockState' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    LocationFix:
      type: object
      required: [latitude, longitude, accuracyM]
      properties:
        latitude: { type: number, format: double, x-oapi-codegen-extra-tags: { validate: 'min=-90,max=90' } }
        longitude:
          { type: number, format: double, x-oapi-codegen-extra-tags: { validate: 'min=-180,max=180' } }
        accuracyM:
          { type: number, format: double, x-oapi-codegen-extra-tags: { validate: 'min=0,max=100000' } }
        mocked:
          type: boolean
          description: Android reported that a mock location provider made the fix.
          x-go-type-skip-optional-pointer: true
    FixMeasurement:
      type: object
      required: [distanceM, accuracyM, geofenceRadiusM]
      properties:
        distanceM: { type: number, format: double }
        accuracyM: { type: number, format: double }
        geofenceRadiusM: { type: integer }
    ClockInRequest:
      type: object
      description: deviceTime is when the user clocked in, and sentAt is the device's time at this attempt.
      required: [clientId, venueId, deviceTime, sentAt, fix]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        venueId: { $ref: '#/components/schemas/Id' }
        deviceTime: { $ref: '#/components/schemas/Instant' }
        sentAt: { $ref: '#/components/schemas/Instant' }
        fix: { $ref: '#/components/schemas/LocationFix' }
    ClockOutRequest:
      type: object
      description: entryClientId is the clientId of the clock-in that this event ends.
      required: [clientId, entryClientId, deviceTime, sentAt, fix]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        entryClientId: { $ref: '#/components/schemas/Id' }
        deviceTime: { $ref: '#/components/schemas/Instant' }
        sentAt: { $ref: '#/components/schemas/Instant' }
        fix: { $ref: '#/components/schemas/LocationFix' }
    ClockState:
      type: object
      required: [hasPendingCorrection]
      properties:
        openEntry: { $ref: '#/components/schemas/TimeEntry' }
        hasPendingCorrection:
          type: boolean
          description: A correction request for openEntry awaits a decision.
