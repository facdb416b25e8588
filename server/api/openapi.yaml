openapi: 3.0.3
info:
  title: Udaya API
  version: 1.0.0
  description: >-
    Replies, quota, subscription state, audio and horoscope text for the Udaya app. Every error is an
    `Error` object. Request bodies are limited to 256 KiB.

security:
  - installId: []

paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      security: []
      responses:
        '200':
          $ref: '#/components/responses/Health'

  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database is reachable
      security: []
      responses:
        '200':
          $ref: '#/components/responses/Health'
        default:
          $ref: '#/components/responses/Error'

  /install/status:
    get:
      operationId: getInstallStatus
      summary: Get the remaining quota and the subscription
      parameters:
        - name: timeZone
          in: query
          schema:
            $ref: '#/components/schemas/TimeZone'
      responses:
        '200':
          description: The status on the local date in `timeZone`, which defaults to UTC.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InstallStatus'
        default:
          $ref: '#/components/responses/Error'

  /install/session:
    post:
      operationId: createSession
      summary: Issue a token for URLs that cannot carry a header
      responses:
        '200':
          description: A JWT for the `token` query parameter.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'

  /install/data:
    delete:
      operationId: deleteInstallData
      summary: Purge the install's conversations and reports
      responses:
        '204':
          description: Purged. The subscription and the quota counters remain.
        default:
          $ref: '#/components/responses/Error'

  /chat:
    post:
      operationId: createChatReply
      summary: Stream a reply to the last message
      description: >-
        Fails with 429 `quota_exceeded` when the free daily quota is spent, and with 409 `reply_in_progress`
        while the same `messageId` is streaming. An answered `messageId` is replayed at no cost.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChatRequest'
      responses:
        '200':
          description: >-
            Server-sent events with JSON data: any number of `delta` (ChatDeltaEvent) and `heartbeat`
            (ChatHeartbeatEvent, every 10 s), then one `done` (ChatDoneEvent) or `error` (ChatErrorEvent).
          content:
            text/event-stream:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Error'

  /conversations/{conversationId}:
    delete:
      operationId: deleteConversation
      summary: Delete one of the install's conversations
      parameters:
        - name: conversationId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: Deleted, or already absent.
        default:
          $ref: '#/components/responses/Error'

  /reports:
    post:
      operationId: createReport
      summary: Report a reply as offensive or wrong
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
      responses:
        '204':
          description: Stored. A second report of the same `messageId` replaces the first.
        default:
          $ref: '#/components/responses/Error'

  /diagnostics:
    post:
      operationId: createDiagnosticReport
      summary: Record an uncaught error of the app
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DiagnosticReport'
      responses:
        '204':
          description: Recorded.
        default:
          $ref: '#/components/responses/Error'

  /horoscope:
    get:
      operationId: getHoroscope
      summary: Get the reading for a Moon sign and date
      description: Dates more than one day from today in UTC give 404.
      security: []
      parameters:
        - name: sign
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/SignIndex'
        - name: date
          in: query
          required: true
          schema:
            type: string
            format: date
        - name: lang
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Language'
      responses:
        '200':
          description: The published reading.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Horoscope'
        default:
          $ref: '#/components/responses/Error'

  /horoscope/updates:
    get:
      operationId: streamHoroscopeUpdates
      summary: Open a WebSocket that announces published dates
      security:
        - sessionToken: []
      responses:
        '101':
          description: Each text message is a HoroscopeUpdate.
        default:
          $ref: '#/components/responses/Error'

  /kundli:
    post:
      operationId: createKundliInsights
      summary: Write insights for a chart that the app computed
      description: Limited to 10 per install and UTC day (429 `rate_limited`). Birth details are not stored.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/KundliRequest'
      responses:
        '200':
          description: The insights.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KundliResult'
        default:
          $ref: '#/components/responses/Error'

  /tracks:
    get:
      operationId: getTrackCatalog
      summary: Get the current audio catalog
      security: []
      responses:
        '200':
          description: The catalog.
          headers:
            ETag:
              required: true
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrackCatalog'
        '304':
          description: The catalog matches `If-None-Match`.
        default:
          $ref: '#/components/responses/Error'

  /audio/{audioKey}:
    parameters:
      - name: audioKey
        in: path
        required: true
        schema:
          type: string
    get:
      operationId: getAudio
      summary: Get a track's audio, whole or by byte range
      description: A premium track without premium gives 403 `premium_required`.
      security:
        - installId: []
        - sessionToken: []
      responses:
        '200':
          $ref: '#/components/responses/Audio'
        '206':
          $ref: '#/components/responses/Audio'
        default:
          $ref: '#/components/responses/Error'
    head:
      operationId: getAudioHeaders
      summary: Get the headers of a track's audio
      security:
        - installId: []
        - sessionToken: []
      responses:
        '200':
          description: The install may play the track.
        default:
          $ref: '#/components/responses/Error'

  /subscription/receipt:
    post:
      operationId: submitReceipt
      summary: Verify a purchase and link it to the install
      description: >-
        A receipt that fails verification gives 400. An unreachable store gives 503, and the app sends the
        receipt again later.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
      responses:
        '200':
          description: The install's subscription after the purchase.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
        default:
          $ref: '#/components/responses/Error'

  /subscription/app-store-notifications:
    post:
      operationId: receiveAppStoreNotification
      summary: Receive an App Store Server Notification V2
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppStoreNotification'
      responses:
        '200':
          description: Applied, or already known.
        default:
          $ref: '#/components/responses/Error'

components:
  securitySchemes:
    installId:
      type: apiKey
      in: header
      name: X-Install-Id
      description: A random UUID from the keychain. The first request creates the install.
    sessionToken:
      type: apiKey
      in: query
      name: token
      description: A JWT from `POST /install/session`.

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Health:
      description: Healthy.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Health'
    Audio:
      description: AAC audio in an MP4 container.
      content:
        audio/mp4:
          schema:
            type: string
            format: binary

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English, not for display.

    ErrorCode:
      type: string
      description: >-
        400 `invalid_request`, 401 `unauthorized`, 403 `premium_required`, 404 `not_found`,
        409 `reply_in_progress`, 413 `request_too_large`, 429 `quota_exceeded` or `rate_limited`,
        503 `unavailable`.
      enum:
        - invalid_request
        - unauthorized
        - premium_required
        - not_found
        - reply_in_progress
        - request_too_large
        - quota_exceeded
        - rate_limited
        - unavailable

    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [ok]

    Language:
      type: string
      enum: [en, hi]

    TimeZone:
      type: string
      description: An IANA time zone name.
      minLength: 1
      maxLength: 64

    SignIndex:
      type: integer
      description: 1 is Mesha (Aries) and 12 is Meena (Pisces).
      minimum: 1
      maximum: 12

    NakshatraIndex:
      type: integer
      description: 1 is Ashwini and 27 is Revati.
      minimum: 1
      maximum: 27

    VerseRef:
      type: string
      description: A Gita chapter and verse, such as `2.47`.

    RemainingMessageCount:
      type: integer
      nullable: true
      description: Free messages left on the local date; null with premium.

    InstallStatus:
      type: object
      required: [remainingMessageCount, subscription]
      properties:
        remainingMessageCount:
          $ref: '#/components/schemas/RemainingMessageCount'
        subscription:
          $ref: '#/components/schemas/Subscription'

    Session:
      type: object
      required: [token, expiresAt]
      properties:
        token:
          type: string
        expiresAt:
          type: string
          format: date-time

    ChatRequest:
      type: object
      required: [conversationId, language, childMode, messages]
      properties:
        conversationId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
          description: The ID of the last message. It makes the request idempotent.
        language:
          $ref: '#/components/schemas/Language'
        childMode:
          type: boolean
        timeZone:
          $ref: '#/components/schemas/TimeZone'
        messages:
          type: array
          description: Oldest first. The last is from the user.
          minItems: 1
          maxItems: 20
          items:
            $ref: '#/components/schemas/ChatMessage'

    ChatMessage:
      type: object
      required: [role, text]
      properties:
        role:
          type: string
          enum: [user, assistant]
        text:
          type: string
          description: A user text has 1 to 1,000 Unicode code points. The last must have a visible character.

    SafetyAction:
      type: string
      enum:
        - answer
        - decline_medical
        - decline_legal
        - decline_hate
        - decline_death_or_illness_prediction
        - crisis_support

    ChatDeltaEvent:
      type: object
      required: [text]
      properties:
        text:
          type: string

    ChatHeartbeatEvent:
      type: object
      additionalProperties: false

    ChatDoneEvent:
      type: object
      required:
        - safetyAction
        - citations
        - relatedVerseRefs
        - remainingMessageCount
        - isTruncated
      properties:
        safetyAction:
          $ref: '#/components/schemas/SafetyAction'
        citations:
          type: array
          description: The existing verses that the reply names, in order of first mention.
          items:
            $ref: '#/components/schemas/VerseRef'
        relatedVerseRefs:
          type: array
          description: The verses that the model was given, best first.
          maxItems: 5
          items:
            $ref: '#/components/schemas/VerseRef'
        remainingMessageCount:
          $ref: '#/components/schemas/RemainingMessageCount'
        isTruncated:
          type: boolean
          description: The reply reached the length limit.

    ChatErrorEvent:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum: [unavailable]
        message:
          type: string

    ReportRequest:
      type: object
      required: [messageId, reason, replyText]
      properties:
        messageId:
          type: string
          format: uuid
          description: The `messageId` of the chat request that the reply answered.
        reason:
          type: string
          enum: [offensive, wrong]
        replyText:
          type: string
          description: The reply as shown, since the phone keeps it longer than the server does.
          minLength: 1
          maxLength: 16000
        comment:
          type: string
          maxLength: 1000

    DiagnosticReport:
      type: object
      description: Holds no install ID, location or user text, and therefore not the error's message.
      required: [name, isFatal, appVersion, platform]
      properties:
        name:
          type: string
          description: The error's class, such as `RangeError`.
          maxLength: 100
        stack:
          type: string
          maxLength: 8000
        isFatal:
          type: boolean
        appVersion:
          type: string
          maxLength: 40
        platform:
          type: string
          description: The value of `Platform.OS`.
          maxLength: 20
        osVersion:
          type: string
          maxLength: 40

    Horoscope:
      type: object
      required:
        [
          sign,
          date,
          language,
          text,
          theme,
          practice,
          verseRef,
          moonHouse,
          isFallback,
        ]
      properties:
        sign:
          $ref: '#/components/schemas/SignIndex'
        date:
          type: string
          format: date
        language:
          $ref: '#/components/schemas/Language'
        text:
          type: string
        theme:
          type: string
          description: A few words that title the reading.
        practice:
          type: string
          description: The spiritual practice suggested for the day.
        verseRef:
          $ref: '#/components/schemas/VerseRef'
        moonHouse:
          type: integer
          description: The Moon's house, counted from `sign`.
          minimum: 1
          maximum: 12
        isFallback:
          type: boolean
          description: The text was built from notes, and the model's text will replace it.

    HoroscopeUpdate:
      type: object
      required: [date]
      properties:
        date:
          type: string
          format: date

    KundliRequest:
      type: object
      required:
        [birthDetailsId, birthDate, birthTime, timeZone, chart, language]
      properties:
        birthDetailsId:
          type: string
          format: uuid
        birthDate:
          type: string
          format: date
        birthTime:
          type: string
          nullable: true
          description: Local time as HH:mm; null when unknown.
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
        timeZone:
          $ref: '#/components/schemas/TimeZone'
        chart:
          $ref: '#/components/schemas/KundliChart'
        language:
          $ref: '#/components/schemas/Language'

    KundliChart:
      type: object
      description: Sidereal positions. Further properties are ignored.
      required: [ascendantIndex, moonSignIndex, nakshatraIndex, grahas]
      properties:
        ascendantIndex:
          type: integer
          nullable: true
          description: A sign index; null when the birth time is unknown.
          minimum: 1
          maximum: 12
        moonSignIndex:
          $ref: '#/components/schemas/SignIndex'
        nakshatraIndex:
          $ref: '#/components/schemas/NakshatraIndex'
        otherMoonSignIndexes:
          type: array
          description: Without a birth time, the Moon's other sign on the birth date.
          maxItems: 1
          items:
            $ref: '#/components/schemas/SignIndex'
          x-go-type-skip-optional-pointer: true
        otherNakshatraIndexes:
          type: array
          description: Without a birth time, the Moon's other nakshatras on the birth date.
          maxItems: 2
          items:
            $ref: '#/components/schemas/NakshatraIndex'
          x-go-type-skip-optional-pointer: true
        grahas:
          type: array
          minItems: 9
          maxItems: 9
          items:
            $ref: '#/components/schemas/GrahaPosition'

    GrahaPosition:
      type: object
      required: [id, longitude]
      properties:
        id:
          type: string
          enum: [sun, moon, mars, mercury, jupiter, venus, saturn, rahu, ketu]
        longitude:
          type: number
          format: double
          minimum: 0
          maximum: 360

    KundliResult:
      type: object
      required:
        [
          birthDetailsId,
          ascendant,
          moonSign,
          nakshatra,
          houses,
          insights,
          computedAt,
        ]
      properties:
        birthDetailsId:
          type: string
          format: uuid
        ascendant:
          type: string
          nullable: true
          description: The sign's name in the requested language; null when the birth time is unknown.
        moonSign:
          type: string
        nakshatra:
          type: string
        houses:
          type: array
          description: The sign index of houses 1 to 12; empty when the birth time is unknown.
          maxItems: 12
          items:
            $ref: '#/components/schemas/SignIndex'
        insights:
          type: string
        computedAt:
          type: string
          format: date-time

    TrackCatalog:
      type: object
      required: [catalogVersion, tracks]
      properties:
        catalogVersion:
          type: integer
          description: Increases with every change. The app keeps the catalog with the higher version.
        tracks:
          type: array
          items:
            $ref: '#/components/schemas/Track'

    Track:
      type: object
      required:
        - id
        - title
        - titleHi
        - deityIds
        - category
        - durationSec
        - sizeBytes
        - audioKey
        - lyrics
        - lines
        - meaning
        - meaningHi
        - premium
        - slot
        - verseRef
        - isSynthesised
        - performer
        - licence
      properties:
        id:
          type: string
        title:
          type: string
        titleHi:
          type: string
        deityIds:
          type: array
          items:
            type: string
        category:
          type: string
          enum: [chalisa, mantra, bhajan, gita_minute, om]
        durationSec:
          type: integer
        sizeBytes:
          type: integer
        audioKey:
          type: string
          description: The file name in `/audio/{audioKey}`.
        lyrics:
          type: string
          description: Devanagari lines joined by line feeds.
        lines:
          type: array
          items:
            $ref: '#/components/schemas/TrackLine'
        meaning:
          type: string
        meaningHi:
          type: string
        premium:
          type: boolean
        slot:
          type: string
          nullable: true
          enum: [morning, evening, null]
        verseRef:
          type: string
          nullable: true
        isSynthesised:
          type: boolean
        performer:
          type: string
          nullable: true
        licence:
          type: string

    TrackLine:
      type: object
      required: [startSec, text, romanisation, textHi]
      properties:
        startSec:
          type: number
          format: double
        text:
          type: string
        romanisation:
          type: string
          nullable: true
          description: Null for a spoken English line.
        textHi:
          type: string
          nullable: true
          description: The Hindi of a spoken English line, otherwise null.

    Store:
      type: string
      enum: [app_store, google_play]

    ReceiptRequest:
      type: object
      required: [store, receipt]
      properties:
        store:
          $ref: '#/components/schemas/Store'
        receipt:
          type: string
          description: The signed transaction (JWS) from StoreKit 2, or the purchase token from Play Billing.
          minLength: 1
          maxLength: 32768

    SubscriptionState:
      type: string
      description: '`trial`, `active` and `cancelled` give premium until `periodEndsAt`.'
      enum: [free, trial, active, cancelled, expired]

    Subscription:
      type: object
      required: [state, trialEndsAt, periodEndsAt, providerRef]
      properties:
        state:
          $ref: '#/components/schemas/SubscriptionState'
        trialEndsAt:
          type: string
          format: date-time
          nullable: true
        periodEndsAt:
          type: string
          format: date-time
          nullable: true
        providerRef:
          type: string
          description: The store and the server's ID of the purchase, such as `app_store:17`; empty when free.

    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload:
          type: string
          minLength: 1
