paths:
  /me:
    get:
      operationId: getProfile
      summary: Returns the caller with their organization's reference data
      responses:
        '200':
          description: The profile
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      summary: Changes the caller's language or notification preferences
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateProfileRequest' } } }
      responses:
        '200':
          description: The updated profile
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Role: { type: string, enum: [owner, manager, staff] }
    Locale: { type: string, enum: [en, es, fr, de, it, pt, pl, el] }
    ShiftTemplateName: { type: string, enum: [morning, afternoon, evening, night] }
    Organization:
      type: object
      required: [id, name, currency, timezone]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        currency: { type: string, description: ISO 4217. }
        timezone: { type: string, description: IANA name. }
        payrollLockedThrough: { $ref: '#/components/schemas/Date' }
    Venue:
      type: object
      required: [id, name, latitude, longitude, geofenceRadiusM, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        latitude: { type: number, format: double }
        longitude: { type: number, format: double }
        geofenceRadiusM: { type: integer }
        active: { type: boolean }
    Position:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
    ShiftTemplate:
      type: object
      description: An end earlier than the start is on the next day.
      required: [id, name, start, end]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/ShiftTemplateName' }
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
    Profile:
      type: object
      required:
        [
          id,
          orgId,
          displayName,
          email,
          role,
          active,
          venueIds,
          positionIds,
          pushEnabled,
          emailEnabled,
          shiftReminderEnabled,
          clockOutReminderEnabled,
          organization,
          venues,
          positions,
          shiftTemplates,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        employeeNumber: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        active: { type: boolean }
        venueIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        positionIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        pushEnabled: { type: boolean }
        emailEnabled: { type: boolean }
        shiftReminderEnabled: { type: boolean }
        clockOutReminderEnabled: { type: boolean }
        organization: { $ref: '#/components/schemas/Organization' }
        venues:
          type: array
          description: The caller's venues, inactive ones last. An owner has all.
          items: { $ref: '#/components/schemas/Venue' }
        positions:
          type: array
          description: All positions of the organization.
          items: { $ref: '#/components/schemas/Position' }
        shiftTemplates: { type: array, items: { $ref: '#/components/schemas/ShiftTemplate' } }
    UpdateProfileRequest:
      type: object
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
        pushEnabled: { type: boolean }
        emailEnabled: { type: boolean }
        shiftReminderEnabled: { type: boolean }
        clockOutReminderEnabled: { type: boolean }
