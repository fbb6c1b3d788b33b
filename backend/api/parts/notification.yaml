paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's notifications, newest first, in the Accept-Language locale
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationList' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Counts the caller's unread notifications
      responses:
        '200':
          description: The count
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadNotificationCount' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Marks one of the caller's notifications as read, which cancels its e-mail
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Marked }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      summary: Marks all of the caller's notifications as read
      responses:
        '204': { description: Marked }
        default: { $ref: '#/components/responses/Error' }
  /me/device:
    put:
      operationId: registerDevice
      summary: Registers the device of the caller's session until that session ends
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceRegistration' } } }
      responses:
        '204': { description: Registered }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Notification:
      type: object
      required: [id, kind, refType, refId, title, body, read, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { type: string }
        refType: { $ref: '#/components/schemas/NotificationRefType' }
        refId: { type: string }
        title: { type: string }
        body: { type: string }
        read: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
    NotificationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }
    UnreadNotificationCount:
      type: object
      required: [count]
      properties:
        count: { type: integer }
    DeviceRegistration:
      type: object
      required: [pushDeviceToken, platform]
      properties:
        pushDeviceToken:
          type: string
          description: Identifies the installation of the app.
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=255' }
        platform:
          type: string
          description: The operating system, such as ios or android.
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=20' }
