paths:
  /me/availability:
    get:
      operationId: getOwnAvailability
      summary: Returns the weekly times when the caller cannot work, and their preferred hours
      responses:
        '200':
          description: The availability
          content: { application/json: { schema: { $ref: '#/components/schemas/Availability' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceOwnAvailability
      summary: Replaces the caller's availability
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Availability' } } }
      responses:
        '200':
          description: The stored availability
          content: { application/json: { schema: { $ref: '#/components/schemas/Availability' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    UnavailablePeriod:
      type: object
      description: |
        Recurs weekly. An endTime before startTime is on the next day. Without times it covers the
        shifts that start on the weekday, as a day off does.
      required: [weekday]
      properties:
        weekday:
          type: integer
          description: 1 is Monday and 7 is Sunday.
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=7' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
    Availability:
      type: object
      required: [unavailablePeriods]
      properties:
        unavailablePeriods:
          type: array
          items: { $ref: '#/components/schemas/UnavailablePeriod' }
          x-oapi-codegen-extra-tags: { validate: 'max=28,dive' }
        preferredWeeklyMinutes:
          type: integer
          description: Absent for no preference.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=60,max=4800' }
