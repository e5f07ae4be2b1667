openapi: 3.0.3
info:
  title: Thumbstamp API
  version: 1.0.0
  description: >-
    Text lengths count Unicode code points after NFC normalization and whitespace collapsing; `GET /config` lists the
    limits. Another user's resource is a 404.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is alive.
      security: []
      responses:
        '200': { description: Alive. }
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports whether PostgreSQL, Redis and the image store answer.
      security: []
      responses:
        '200': { description: Ready. }
        default: { $ref: '#/components/responses/Error' }
  /config:
    get:
      operationId: getConfig
      summary: Returns the plans, catalog, limits and sign-in providers.
      security: []
      responses:
        '200':
          description: The configuration.
          content: { application/json: { schema: { $ref: '#/components/schemas/Config' } } }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: streamEvents
      summary: Opens a WebSocket that pushes the user's job events.
      description: >-
        The client's first message is `{"token": "<session token>"}`. The server answers `{"type": "connected"}` and then
        sends JobEvent messages. It closes with code 4401 if the token is invalid.
      security: []
      responses:
        '101':
          description: The WebSocket is open.
          content: { application/json: { schema: { $ref: '#/components/schemas/JobEvent' } } }

  /auth/code:
    post:
      operationId: sendSignInCode
      summary: Emails a six-digit code that is valid for 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string }
      responses:
        '204': { description: Sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a session, creating the account on first use.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string }
                code: { type: string }
      responses:
        '200':
          description: The session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Revokes the request's session.
      responses:
        '204': { description: Signed out. }
        default: { $ref: '#/components/responses/Error' }
  /auth/social/start:
    post:
      operationId: startSocialSignIn
      summary: Returns the parameters of a single-use OIDC authorization request, to which the app adds PKCE.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [providerId, returnUrl]
              properties:
                providerId: { type: string }
                returnUrl: { $ref: '#/components/schemas/ReturnUrl' }
      responses:
        '200':
          description: The authorization request.
          content: { application/json: { schema: { $ref: '#/components/schemas/SocialAuthorization' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/social/callback:
    get:
      operationId: redirectSocialQuery
      summary: Redirects the provider's answer to `returnUrl`, with `state` and either `code` or `error`.
      security: []
      parameters:
        - { name: state, in: query, required: true, schema: { type: string } }
        - { name: code, in: query, schema: { type: string } }
        - { name: error, in: query, schema: { type: string } }
      responses:
        '303': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: redirectSocialForm
      summary: The same for providers that use `response_mode=form_post`.
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [state]
              properties:
                state: { type: string }
                code: { type: string }
                error: { type: string }
      responses:
        '303': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Error' }
  /auth/social:
    post:
      operationId: completeSocialSignIn
      summary: Exchanges the provider's code for a session.
      description: 401 `invalid_code` if the credential fails verification; 403 `email_unverified` without a verified email.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [state, code, codeVerifier, nonce]
              properties:
                state: { type: string }
                code: { type: string }
                codeVerifier: { type: string }
                nonce: { type: string, description: The start response's `extraParams.nonce`. }
      responses:
        '200':
          description: The session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the signed-in user.
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Ends every session, cancels the subscription and erases the account's data.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /usage:
    get:
      operationId: getUsage
      summary: Returns the current period's usage.
      responses:
        '200':
          description: The usage.
          content: { application/json: { schema: { $ref: '#/components/schemas/Usage' } } }
        default: { $ref: '#/components/responses/Error' }

  /thumbnails/generate:
    post:
      operationId: generateThumbnail
      summary: Generates a thumbnail and waits for it. Uses one generation if, and only if, it succeeds.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GenerateRequest' } } }
      responses:
        '201':
          description: The ready thumbnail.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thumbnail' } } }
        default: { $ref: '#/components/responses/Error' }
  /generations:
    get:
      operationId: listUnfinishedGenerations
      summary: Lists up to 100 running generations and failed ones of the last day, newest first.
      description: Resend `request` with `idempotencyKey` to await or retry one. Delete a failed one's thumbnail to dismiss it.
      responses:
        '200':
          description: The generations.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/UnfinishedGeneration' } }
        default: { $ref: '#/components/responses/Error' }
  /thumbnails:
    get:
      operationId: listThumbnails
      summary: Lists ready thumbnails, newest first.
      parameters:
        - { name: platform, in: query, schema: { $ref: '#/components/schemas/PlatformId' } }
        - { name: style, in: query, schema: { $ref: '#/components/schemas/StyleId' } }
        - { name: source, in: query, schema: { $ref: '#/components/schemas/ThumbnailSource' } }
        - { name: from, in: query, description: 'Inclusive RFC 3339 time, or a date in UTC.', schema: { type: string } }
        - { name: to, in: query, description: 'Inclusive RFC 3339 time, or a date in UTC.', schema: { type: string } }
        - { name: cursor, in: query, schema: { type: string } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 30 } }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThumbnailPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /thumbnails/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getThumbnail
      summary: Returns a thumbnail with its grades and comparisons.
      responses:
        '200':
          description: The thumbnail.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThumbnailDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteThumbnail
      summary: Deletes a thumbnail with its files, grades and comparisons. A pending one is a 409.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /thumbnails/{id}/versions:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: createThumbnailVersion
      summary: Draws another headline on a generated thumbnail's background, watermarked by the current plan. Free.
      description: Removing only the watermark counts as no edit, and a repeated removal returns the same thumbnail.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VersionRequest' } } }
      responses:
        '201':
          description: The new thumbnail.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thumbnail' } } }
        default: { $ref: '#/components/responses/Error' }
  /thumbnails/{id}/versions/preview:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: previewThumbnailVersion
      summary: Returns the image that creating this version would give, at screen size. Stores nothing and counts as no edit.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VersionRequest' } } }
      responses:
        '200':
          description: The preview.
          content: { application/json: { schema: { $ref: '#/components/schemas/VersionPreview' } } }
        default: { $ref: '#/components/responses/Error' }
  /images:
    post:
      operationId: uploadImage
      summary: Stores a JPEG, PNG or WebP file as a thumbnail.
      description: A repeated `Idempotency-Key` returns the thumbnail that it first stored.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file, platform]
              properties:
                file: { type: string, format: binary }
                platform: { $ref: '#/components/schemas/PlatformId' }
                title: { type: string }
      responses:
        '201':
          description: The thumbnail.
          content: { application/json: { schema: { $ref: '#/components/schemas/Thumbnail' } } }
        default: { $ref: '#/components/responses/Error' }
  /images/{key}:
    get:
      operationId: getImage
      summary: Returns an image to its owner.
      parameters:
        - { name: key, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/*: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }

  /grades:
    post:
      operationId: createGrade
      summary: Grades a thumbnail. Uses one grading if, and only if, it succeeds.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GradeRequest' } } }
      responses:
        '201':
          description: The grade.
          content: { application/json: { schema: { $ref: '#/components/schemas/Grade' } } }
        default: { $ref: '#/components/responses/Error' }
  /grades/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getGrade
      summary: Returns a grade.
      responses:
        '200':
          description: The grade.
          content: { application/json: { schema: { $ref: '#/components/schemas/Grade' } } }
        default: { $ref: '#/components/responses/Error' }
  /comparisons:
    post:
      operationId: createComparison
      summary: Compares two thumbnails. Uses one comparison and no gradings.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ComparisonRequest' } } }
      responses:
        '201':
          description: The comparison.
          content: { application/json: { schema: { $ref: '#/components/schemas/Comparison' } } }
        default: { $ref: '#/components/responses/Error' }
  /comparisons/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getComparison
      summary: Returns a comparison.
      responses:
        '200':
          description: The comparison.
          content: { application/json: { schema: { $ref: '#/components/schemas/Comparison' } } }
        default: { $ref: '#/components/responses/Error' }
  /analytics:
    get:
      operationId: getAnalytics
      summary: Returns the user's score analytics.
      parameters:
        - name: timeZone
          in: query
          description: The IANA time zone, or an offset such as `GMT+05:30`, that defines months. The default is UTC.
          schema: { type: string }
      responses:
        '200':
          description: The analytics.
          content: { application/json: { schema: { $ref: '#/components/schemas/Analytics' } } }
        default: { $ref: '#/components/responses/Error' }

  /profiles:
    get:
      operationId: listProfiles
      summary: Lists style profiles, on any plan.
      responses:
        '200':
          description: The profiles.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/StyleProfile' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProfile
      summary: Creates a style profile. Needs Pro.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StyleProfileInput' } } }
      responses:
        '201':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/StyleProfile' } } }
        default: { $ref: '#/components/responses/Error' }
  /profiles/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getProfile
      summary: Returns a style profile, on any plan.
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/StyleProfile' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateProfile
      summary: Replaces a style profile. Needs Pro.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StyleProfileInput' } } }
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/StyleProfile' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProfile
      summary: Deletes a style profile. Needs Pro.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /headline-sample:
    get:
      operationId: getHeadlineSample
      summary: Draws a fixed headline as a style profile with these colors and fonts would, on any plan.
      parameters:
        - { name: colors, in: query, explode: false, schema: { type: array, items: { $ref: '#/components/schemas/HexColor' } } }
        - { name: fonts, in: query, explode: false, schema: { type: array, items: { $ref: '#/components/schemas/FontId' } } }
      responses:
        '200':
          description: A YouTube thumbnail that is transparent apart from its headline.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/png: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /elements:
    get:
      operationId: listElements
      summary: Lists elements, on any plan.
      responses:
        '200':
          description: The elements.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Element' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createElement
      summary: Stores a PNG or JPEG file as an element. Needs Pro.
      description: At most `elementsPerGeneration` elements are default-on; one more is a 409.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file, name, kind]
              properties:
                file: { type: string, format: binary }
                name: { type: string }
                kind: { $ref: '#/components/schemas/ElementKind' }
                defaultOn: { type: boolean }
      responses:
        '201':
          description: The element.
          content: { application/json: { schema: { $ref: '#/components/schemas/Element' } } }
        default: { $ref: '#/components/responses/Error' }
  /elements/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateElement
      summary: Changes an element's name or default. Needs Pro.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name: { type: string }
                defaultOn: { type: boolean }
      responses:
        '200':
          description: The element.
          content: { application/json: { schema: { $ref: '#/components/schemas/Element' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteElement
      summary: Deletes an element. Needs Pro.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }

  /billing:
    get:
      operationId: getBilling
      summary: Returns the prices and the user's stored subscription.
      responses:
        '200':
          description: The billing state.
          content: { application/json: { schema: { $ref: '#/components/schemas/Billing' } } }
        default: { $ref: '#/components/responses/Error' }
  /billing/refresh:
    post:
      operationId: refreshBilling
      summary: Asks the checkout provider for the user's subscription and stores the answer.
      responses:
        '200':
          description: The billing state.
          content: { application/json: { schema: { $ref: '#/components/schemas/Billing' } } }
        default: { $ref: '#/components/responses/Error' }
  /billing/checkout:
    post:
      operationId: createCheckout
      summary: Returns the hosted page that subscribes to `plan`, or that changes an existing subscription to it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [plan]
              properties:
                plan: { $ref: '#/components/schemas/PlanId' }
                returnUrl: { $ref: '#/components/schemas/ReturnUrl' }
      responses:
        '200':
          description: The page.
          content: { application/json: { schema: { $ref: '#/components/schemas/HostedPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /billing/portal:
    post:
      operationId: createBillingPortal
      summary: Returns the hosted page that manages the subscription.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                returnUrl: { $ref: '#/components/schemas/ReturnUrl' }
      responses:
        '200':
          description: The page.
          content: { application/json: { schema: { $ref: '#/components/schemas/HostedPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /billing/return:
    get:
      operationId: returnFromBilling
      summary: Serves the page that leads from a hosted page to `returnUrl`, with `outcome` in its query.
      security: []
      parameters:
        - { name: returnUrl, in: query, required: true, schema: { $ref: '#/components/schemas/ReturnUrl' } }
        - { name: outcome, in: query, required: true, schema: { $ref: '#/components/schemas/BillingOutcome' } }
      responses:
        '200':
          description: A page that opens the app.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /billing/webhook:
    post:
      operationId: receiveBillingWebhook
      summary: Receives a signed event from the checkout provider.
      security: []
      parameters:
        - { name: Stripe-Signature, in: header, required: true, schema: { type: string } }
      requestBody:
        required: true
        content: { '*/*': { schema: { type: string, format: binary } } }
      responses:
        '204': { description: Processed. }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: >-
        Per user. A finished request returns its result, a running one is awaited, a failed one runs again, and a
        different body is a 409.
      schema: { type: string, pattern: '^[\x21-\x7E]{1,255}$' }
  responses:
    Error:
      description: An error. A 429 has a `Retry-After` header, in seconds.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
    Redirect:
      description: A redirect to the app.
      headers:
        Location: { required: true, schema: { type: string } }

  schemas:
    PlanId: { type: string, enum: [starter, creator, pro] }
    PlatformId: { type: string, x-go-type: string, enum: [youtube, tiktok, instagram, twitter, facebook] }
    StyleId:
      type: string
      x-go-type: string
      enum: [modern, gaming, cinematic, vlog, reaction, educational, retro, tech, food, travel, fitness, podcast]
    FontId:
      type: string
      x-go-type: string
      enum: [poppins, orbitron, bebas-neue, shantell-sans, bangers, righteous, playfair-display, anton]
    MoodId:
      type: string
      x-go-type: string
      enum: [energetic, calm, warm, playful, dramatic, adventurous, professional, mysterious]
    CompositionId:
      type: string
      x-go-type: string
      enum: [rule-of-thirds, centered, close-up, wide-scene, split-screen, minimal]
    HeadlinePosition: { type: string, x-go-type: string, enum: [left, right, top, bottom] }
    HexColor: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
    ThumbnailSource: { type: string, enum: [generated, uploaded] }
    ElementKind: { type: string, enum: [logo, overlay, motif] }
    Criterion:
      type: string
      enum: [clickability, composition, colorHarmony, readability, emotionalImpact, brandConsistency]
    Letter: { type: string, x-go-type: string, enum: [S, A+, A, A−, B, C, D, F] }
    JobStatus: { type: string, enum: [pending, ready, failed] }
    JobStage:
      type: string
      description: A generation goes through queued, generating and rendering; the other actions through queued and grading.
      enum: [queued, generating, rendering, grading]
    BillingOutcome:
      type: string
      description: How the user left the hosted page. It never changes a plan.
      enum: [completed, canceled, closed]
    ReturnUrl: { type: string, maxLength: 500, description: 'A link into the app, which the server checks against its allowlist.' }
    Score: { type: integer, minimum: 0, maximum: 100 }

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - invalid_code
        - quota_exceeded
        - pro_required
        - email_unverified
        - not_found
        - conflict
        - payload_too_large
        - unsupported_image
        - ai_refused
        - rate_limited
        - internal
        - ai_unavailable
        - service_unavailable
        - ai_timeout
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English that names the parameter and the limit. }
        field: { type: string, description: The request field that is invalid. }
        status:
          $ref: '#/components/schemas/JobStatus'
        thumbnailId: { type: string, format: uuid, description: The failed thumbnail of a generation. }
      description: '`status: failed` marks an AI request whose failure is stored, so that it is certain to be uncharged.'

    Config:
      type: object
      required: [plans, platforms, styles, fonts, moods, compositions, limits, socialProviders]
      properties:
        plans: { type: array, description: Cheapest first., items: { $ref: '#/components/schemas/Plan' } }
        platforms: { type: array, items: { $ref: '#/components/schemas/Platform' } }
        styles: { type: array, items: { $ref: '#/components/schemas/Style' } }
        fonts: { type: array, items: { $ref: '#/components/schemas/Font' } }
        moods: { type: array, items: { $ref: '#/components/schemas/Mood' } }
        compositions: { type: array, items: { $ref: '#/components/schemas/Composition' } }
        limits: { $ref: '#/components/schemas/Limits' }
        socialProviders: { type: array, items: { $ref: '#/components/schemas/SocialProvider' } }
    Plan:
      type: object
      required: [id, name, generations, gradings, comparisons, watermarked, hasProFeatures]
      properties:
        id: { $ref: '#/components/schemas/PlanId' }
        name: { type: string }
        generations: { type: integer }
        gradings: { type: integer }
        comparisons: { type: integer }
        watermarked: { type: boolean }
        hasProFeatures: { type: boolean, description: 'Studio quality, profiles, elements and advanced analytics.' }
    Platform:
      type: object
      required: [id, name, width, height, defaultHeadlinePosition]
      properties:
        id: { $ref: '#/components/schemas/PlatformId' }
        name: { type: string }
        width: { type: integer }
        height: { type: integer }
        defaultHeadlinePosition: { $ref: '#/components/schemas/HeadlinePosition' }
    Style:
      type: object
      required: [id, name]
      properties: { id: { $ref: '#/components/schemas/StyleId' }, name: { type: string } }
    Font:
      type: object
      required: [id, name]
      properties: { id: { $ref: '#/components/schemas/FontId' }, name: { type: string } }
    Mood:
      type: object
      required: [id, name]
      properties: { id: { $ref: '#/components/schemas/MoodId' }, name: { type: string } }
    Composition:
      type: object
      required: [id, name]
      properties: { id: { $ref: '#/components/schemas/CompositionId' }, name: { type: string } }
    SocialProvider:
      type: object
      required: [id, name]
      properties: { id: { type: string, example: google }, name: { type: string } }
    Limits:
      type: object
      required:
        - titleLength
        - unshortenedTitleLength
        - promptLength
        - headlineLength
        - brandNoteLength
        - nameLength
        - uploadBytes
        - elementBytes
        - headlineEdits
        - profiles
        - profileColors
        - profileFonts
        - elements
        - elementsPerGeneration
      properties:
        titleLength: { type: integer }
        unshortenedTitleLength: { type: integer, description: A longer title is shortened for the headline. }
        promptLength: { type: integer }
        headlineLength: { type: integer }
        brandNoteLength: { type: integer }
        nameLength: { type: integer, description: For profiles and elements. }
        uploadBytes: { type: integer }
        elementBytes: { type: integer }
        headlineEdits: { type: integer, description: Per generation; one more is a 409. }
        profiles: { type: integer, description: Per user; one more is a 409. }
        profileColors: { type: integer }
        profileFonts: { type: integer }
        elements: { type: integer, description: Per user; one more is a 409. }
        elementsPerGeneration: { type: integer }

    User:
      type: object
      required: [id, email, plan, periodStart, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        plan: { $ref: '#/components/schemas/PlanId' }
        periodStart: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    SocialAuthorization:
      type: object
      required: [authorizationEndpoint, clientId, redirectUri, scopes, state, extraParams]
      properties:
        authorizationEndpoint: { type: string }
        clientId: { type: string }
        redirectUri: { type: string, description: The server's callback. }
        scopes: { type: array, items: { type: string } }
        state: { type: string }
        extraParams:
          type: object
          description: '`nonce` and, where the provider needs it, `response_mode`.'
          additionalProperties: { type: string }
    Usage:
      type: object
      required: [plan, periodStart, periodEnd, generations, gradings, comparisons]
      properties:
        plan: { $ref: '#/components/schemas/PlanId' }
        periodStart: { type: string, format: date-time }
        periodEnd: { type: string, format: date-time }
        generations: { $ref: '#/components/schemas/UsageCounter' }
        gradings: { $ref: '#/components/schemas/UsageCounter' }
        comparisons: { $ref: '#/components/schemas/UsageCounter' }
    UsageCounter:
      type: object
      required: [usedCount, limit]
      properties: { usedCount: { type: integer }, limit: { type: integer } }

    JobEvent:
      type: object
      required: [type, idempotencyKey, resultId, status, stage]
      properties:
        type: { type: string, enum: [generation, grading, comparison] }
        idempotencyKey: { type: string }
        resultId: { type: string, format: uuid, description: 'The ID of the thumbnail, grade or comparison.' }
        status: { $ref: '#/components/schemas/JobStatus' }
        stage: { $ref: '#/components/schemas/JobStage' }
    GenerateRequest:
      type: object
      required: [title, platform]
      properties:
        title: { type: string }
        styleId:
          $ref: '#/components/schemas/StyleId'
        platform: { $ref: '#/components/schemas/PlatformId' }
        prompt: { type: string }
        headline:
          type: string
          description: Drawn in place of the title, and never shortened. Line breaks are kept. An empty string draws none.
        headlinePosition: { $ref: '#/components/schemas/HeadlinePosition' }
        profileId: { type: string, format: uuid, description: 'Needs Pro. `styleId` is required without it.' }
        elementIds:
          type: array
          description: Needs Pro unless empty. If omitted, a Pro user's default-on elements are used.
          items: { type: string, format: uuid }
    UnfinishedGeneration:
      type: object
      required: [thumbnailId, idempotencyKey, request, status, stage, createdAt]
      properties:
        thumbnailId: { type: string, format: uuid }
        idempotencyKey: { type: string }
        request: { $ref: '#/components/schemas/GenerateRequest' }
        status: { $ref: '#/components/schemas/JobStatus' }
        stage: { $ref: '#/components/schemas/JobStage' }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        createdAt: { type: string, format: date-time }
    VersionRequest:
      type: object
      required: [headline]
      properties:
        headline: { type: string, description: Line breaks are kept. An empty string removes the headline. }
        headlinePosition: { $ref: '#/components/schemas/HeadlinePosition' }
    VersionPreview:
      type: object
      required: [image, headlineOmitted]
      properties:
        image: { type: string, format: byte, description: A JPEG that fits in 1024×768 px. }
        headlineOmitted: { type: boolean, description: 'No bundled font covers the headline, so none is drawn.' }
    Thumbnail:
      type: object
      required:
        - id
        - userId
        - source
        - platform
        - elementIds
        - width
        - height
        - imageKey
        - previewKey
        - watermarked
        - quality
        - status
        - headline
        - headlineOmitted
        - createdAt
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/ThumbnailSource' }
        title: { type: string }
        prompt: { type: string }
        platform: { $ref: '#/components/schemas/PlatformId' }
        styleId: { $ref: '#/components/schemas/StyleId' }
        profileId: { type: string, format: uuid, description: The profile may since have been deleted. }
        elementIds: { type: array, items: { type: string, format: uuid } }
        width: { type: integer }
        height: { type: integer }
        imageKey: { type: string, description: Empty unless `status` is ready. }
        previewKey: { type: string, description: A 480 px copy of the image. }
        watermarked: { type: boolean }
        quality: { type: string, enum: [standard, studio] }
        status: { $ref: '#/components/schemas/JobStatus' }
        headline: { type: string, description: The text drawn on the image; empty if there is none. }
        headlineOmitted: { type: boolean, description: 'No bundled font covers the requested headline, so none was drawn.' }
        headlinePosition: { $ref: '#/components/schemas/HeadlinePosition' }
        latestGrade: { $ref: '#/components/schemas/GradeSummary' }
        createdAt: { type: string, format: date-time }
    ThumbnailDetail:
      allOf:
        - $ref: '#/components/schemas/Thumbnail'
        - type: object
          required: [grades, comparisons]
          properties:
            grades: { type: array, description: Newest first., items: { $ref: '#/components/schemas/Grade' } }
            comparisons: { type: array, description: Newest first., items: { $ref: '#/components/schemas/Comparison' } }
    ThumbnailPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thumbnail' } }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer, description: The number of matches. Only the first page has it. }

    GradeRequest:
      type: object
      required: [thumbnailId, platform]
      properties:
        thumbnailId: { type: string, format: uuid }
        platform: { $ref: '#/components/schemas/PlatformId' }
        brandNote: { type: string }
    GradeSummary:
      type: object
      required: [id, overall, letter]
      properties:
        id: { type: string, format: uuid }
        overall: { $ref: '#/components/schemas/Score' }
        letter: { $ref: '#/components/schemas/Letter' }
    Grade:
      type: object
      required:
        - id
        - thumbnailId
        - userId
        - platform
        - clickability
        - composition
        - colorHarmony
        - readability
        - emotionalImpact
        - brandConsistency
        - overall
        - letter
        - notes
        - strengths
        - suggestions
        - createdAt
      properties:
        id: { type: string, format: uuid }
        thumbnailId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        platform: { $ref: '#/components/schemas/PlatformId' }
        brandNote: { type: string }
        clickability: { $ref: '#/components/schemas/Score' }
        composition: { $ref: '#/components/schemas/Score' }
        colorHarmony: { $ref: '#/components/schemas/Score' }
        readability: { $ref: '#/components/schemas/Score' }
        emotionalImpact: { $ref: '#/components/schemas/Score' }
        brandConsistency: { $ref: '#/components/schemas/Score' }
        overall: { $ref: '#/components/schemas/Score' }
        letter: { $ref: '#/components/schemas/Letter' }
        notes: { $ref: '#/components/schemas/CriterionNotes' }
        strengths: { type: array, items: { type: string } }
        suggestions: { type: array, items: { type: string } }
        createdAt: { type: string, format: date-time }
    CriterionNotes:
      type: object
      description: One sentence that explains each score.
      required: [clickability, composition, colorHarmony, readability, emotionalImpact, brandConsistency]
      properties:
        clickability: { type: string }
        composition: { type: string }
        colorHarmony: { type: string }
        readability: { type: string }
        emotionalImpact: { type: string }
        brandConsistency: { type: string }
    ComparisonRequest:
      type: object
      required: [thumbAId, thumbBId, platform]
      properties:
        thumbAId: { type: string, format: uuid }
        thumbBId: { type: string, format: uuid }
        platform: { $ref: '#/components/schemas/PlatformId' }
    Comparison:
      type: object
      required: [id, thumbAId, thumbBId, winner, gradeA, gradeB, reasons, createdAt]
      properties:
        id: { type: string, format: uuid }
        thumbAId: { type: string, format: uuid }
        thumbBId: { type: string, format: uuid }
        winner: { type: string, enum: [A, B, tie] }
        gradeA: { $ref: '#/components/schemas/Grade' }
        gradeB: { $ref: '#/components/schemas/Grade' }
        reasons: { type: array, items: { type: string } }
        createdAt: { type: string, format: date-time }

    Analytics:
      type: object
      required: [gradeCount, trend, bestGrade, worstGrade, advancedMetrics]
      properties:
        gradeCount: { type: integer }
        trend:
          type: array
          description: Oldest first. One point a grade up to 120 grades; beyond that, a point averages consecutive grades.
          items: { $ref: '#/components/schemas/TrendPoint' }
        bestGrade: { nullable: true, allOf: [{ $ref: '#/components/schemas/RankedGrade' }] }
        worstGrade: { nullable: true, allOf: [{ $ref: '#/components/schemas/RankedGrade' }] }
        advancedMetrics: { nullable: true, allOf: [{ $ref: '#/components/schemas/AdvancedMetrics' }] }
    TrendPoint:
      type: object
      required: [createdAt, overall, gradeCount]
      properties:
        createdAt: { type: string, format: date-time }
        overall: { $ref: '#/components/schemas/Score' }
        gradeCount: { type: integer }
    RankedGrade:
      type: object
      required: [id, thumbnailId, overall, letter, createdAt, thumbnail]
      properties:
        id: { type: string, format: uuid }
        thumbnailId: { type: string, format: uuid }
        overall: { $ref: '#/components/schemas/Score' }
        letter: { $ref: '#/components/schemas/Letter' }
        createdAt: { type: string, format: date-time }
        thumbnail: { $ref: '#/components/schemas/Thumbnail' }
    AdvancedMetrics:
      type: object
      required: [winRate, gradedThumbnailCount, platforms, styles, monthlyActivity, weakestCriteria]
      properties:
        winRate:
          type: number
          format: double
          description: The share, from 0 to 1, of graded thumbnails whose latest overall score is 80 or more.
        gradedThumbnailCount: { type: integer }
        platforms:
          type: array
          description: Highest average first.
          items: { $ref: '#/components/schemas/PlatformAverage' }
        styles: { type: array, description: Highest average first., items: { $ref: '#/components/schemas/StyleAverage' } }
        monthlyActivity:
          type: array
          description: The last six months, oldest first.
          items: { $ref: '#/components/schemas/MonthlyActivity' }
        weakestCriteria:
          type: array
          description: Each criterion's mean over the last 30 grades, lowest first. Empty without grades.
          items: { $ref: '#/components/schemas/CriterionAverage' }
    PlatformAverage:
      type: object
      required: [platform, average, gradeCount]
      properties:
        platform: { $ref: '#/components/schemas/PlatformId' }
        average: { $ref: '#/components/schemas/Score' }
        gradeCount: { type: integer }
    StyleAverage:
      type: object
      required: [styleId, average, gradeCount]
      properties:
        styleId: { $ref: '#/components/schemas/StyleId' }
        average: { $ref: '#/components/schemas/Score' }
        gradeCount: { type: integer }
    MonthlyActivity:
      type: object
      required: [month, thumbnailCount, gradeCount]
      properties:
        month: { type: string, example: 2027-01 }
        thumbnailCount: { type: integer }
        gradeCount: { type: integer }
    CriterionAverage:
      type: object
      required: [criterion, average]
      properties:
        criterion: { $ref: '#/components/schemas/Criterion' }
        average: { $ref: '#/components/schemas/Score' }

    StyleProfileInput:
      type: object
      required: [name, colors, fonts, mood, composition]
      properties:
        name: { type: string }
        colors: { type: array, items: { $ref: '#/components/schemas/HexColor' } }
        fonts:
          type: array
          description: The first draws the headline; the second, its last line.
          items: { $ref: '#/components/schemas/FontId' }
        mood: { $ref: '#/components/schemas/MoodId' }
        composition: { $ref: '#/components/schemas/CompositionId' }
    StyleProfile:
      allOf:
        - $ref: '#/components/schemas/StyleProfileInput'
        - type: object
          required: [id, userId, updatedAt]
          properties:
            id: { type: string, format: uuid }
            userId: { type: string, format: uuid }
            updatedAt: { type: string, format: date-time }
    Element:
      type: object
      required: [id, userId, name, kind, imageKey, defaultOn]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        name: { type: string }
        kind: { $ref: '#/components/schemas/ElementKind' }
        imageKey: { type: string }
        defaultOn: { type: boolean }

    Billing:
      type: object
      required: [isAvailable, prices]
      properties:
        isAvailable: { type: boolean, description: False if no checkout provider is configured or its prices cannot be read. }
        prices: { type: array, items: { $ref: '#/components/schemas/Price' } }
        subscription: { $ref: '#/components/schemas/Subscription' }
    Price:
      type: object
      required: [plan, amount, currency, interval]
      properties:
        plan: { $ref: '#/components/schemas/PlanId' }
        amount: { type: integer, description: In the currency's minor unit. }
        currency: { type: string, description: An upper-case ISO 4217 code. }
        interval: { type: string, example: month }
    Subscription:
      type: object
      required: [plan, status, currentPeriodEnd, cancelsAtPeriodEnd]
      properties:
        plan: { $ref: '#/components/schemas/PlanId' }
        status: { type: string, enum: [active, past_due, canceled] }
        currentPeriodEnd: { type: string, format: date-time }
        cancelsAtPeriodEnd: { type: boolean }
    HostedPage:
      type: object
      required: [url]
      properties:
        url: { type: string }
