# The messages of the WebSocket at GET /live. OpenAPI cannot describe the connection itself.
components:
  schemas:
    LiveAuthentication:
      type: object
      description: The first and only message from a client of the WebSocket at /live.
      required: [accessToken]
      properties:
        accessToken: { type: string }
    LiveMessageType: { type: string, enum: [ready, change, heartbeat] }
    LiveMessage:
      type: object
      description: A message from the WebSocket at /live. The close code 4401 means that the token or session is invalid.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveMessageType' }
        topics:
          type: array
          description: For the type change, the data to refetch.
          items: { $ref: '#/components/schemas/LiveTopic' }
          x-go-type-skip-optional-pointer: true
