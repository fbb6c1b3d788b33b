paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Starts a session
      description: Wrong credentials get 401 invalid_credentials, and an inactive account gets 403 inactive.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '200':
          description: The session's tokens
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the tokens
      description: An ended session gets 401 session_expired, and an inactive account gets 403 inactive.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenRequest' } } }
      responses:
        '200':
          description: The new tokens
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Ends a session
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenRequest' } } }
      responses:
        '204': { description: Ended }
        default: { $ref: '#/components/responses/Error' }
  /auth/forgot:
    post:
      operationId: requestPasswordReset
      summary: E-mails a reset link
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ForgotPasswordRequest' } } }
      responses:
        '204': { description: The same for a known and an unknown address }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      summary: Changes the caller's password and ends their other sessions
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChangePasswordRequest' } } }
      responses:
        '204': { description: Changed }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    ForgotPasswordRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, x-oapi-codegen-extra-tags: { validate: 'email,max=254' } }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { type: string, description: 8 characters to 72 bytes. }
    Tokens:
      type: object
      required: [accessToken, refreshToken, userId]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        userId: { $ref: '#/components/schemas/Id' }
