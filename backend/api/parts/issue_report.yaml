paths:
  /reports:
    get:
      operationId: listIssueReports
      summary: Lists the reports of the caller's managed venues
      parameters:
        - $ref: '#/components/parameters/VenueFilter'
        - { name: isResolved, in: query, description: Omit for every status., schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The reports, newest first
          content: { application/json: { schema: { $ref: '#/components/schemas/IssueReportList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createIssueReport
      summary: Submits a report with its photos and notifies the venue's managers
      requestBody:
        required: true
        content:
          { multipart/form-data: { schema: { $ref: '#/components/schemas/CreateIssueReportRequest' } } }
      responses:
        '201':
          description: The report; for a repeated clientId, the one created before
          content: { application/json: { schema: { $ref: '#/components/schemas/IssueReport' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/reports:
    get:
      operationId: listOwnIssueReports
      summary: Lists the caller's reports
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The reports, newest first
          content: { application/json: { schema: { $ref: '#/components/schemas/IssueReportList' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}:
    get:
      operationId: getIssueReport
      summary: Returns a report to its author or a manager of its venue
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The report
          content: { application/json: { schema: { $ref: '#/components/schemas/IssueReport' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateIssueReport
      summary: Changes a report's status or note and notifies its author
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateIssueReportRequest' } } }
      responses:
        '200':
          description: The updated report
          content: { application/json: { schema: { $ref: '#/components/schemas/IssueReport' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}/photos/{index}:
    get:
      operationId: getIssueReportPhoto
      summary: Returns a photo to those who may read its report
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: index, in: path, required: true, schema: { type: integer } }
      responses:
        '200':
          description: The photo
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    IssueReportType: { type: string, enum: [lowStock, damage] }
    IssueReportStatus: { type: string, enum: [open, inProgress, resolved] }
    CreateIssueReportRequest:
      type: object
      required: [venueId, type, title]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        venueId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/IssueReportType' }
        title: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        description:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: 'max=2000' }
        photos:
          type: array
          description: At most 4 JPEG files of at most 5 MiB each.
          items: { type: string, format: binary }
    UpdateIssueReportRequest:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/IssueReportStatus' }
        resolutionNote:
          type: string
          description: Omit to keep the current note.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=2000' }
    IssueReport:
      type: object
      required:
        - id
        - venueId
        - venueName
        - userId
        - userName
        - type
        - title
        - description
        - photoPaths
        - status
        - resolutionNote
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        venueId: { $ref: '#/components/schemas/Id' }
        venueName: { type: string }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        type: { $ref: '#/components/schemas/IssueReportType' }
        title: { type: string }
        description: { type: string }
        photoPaths: { type: array, description: Paths in this API., items: { type: string } }
        status: { $ref: '#/components/schemas/IssueReportStatus' }
        resolutionNote: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedByName: { type: string, description: The manager who last changed the status or note. }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    IssueReportList:
      type: object
      required: [items, unresolvedCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/IssueReport' } }
        nextCursor: { type: string }
        unresolvedCount: { type: integer, description: Open and in-progress reports on all pages. }
