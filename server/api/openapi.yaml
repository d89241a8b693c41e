openapi: 3.0.3
info:
  title: Wattkeep API
  version: 1.0.0
  description: |
    The HTTP routes and socket messages of the Wattkeep server. Times are RFC 3339 in UTC.
    Receivers ignore unknown fields and unknown message types.

    Operations tagged `admin` are served only by the admin listener.

    | Socket | Authentication | Client sends | Server sends |
    |---|---|---|---|
    | `/ws` | an `auth` message within 10 s | `PhoneMessage` | `ServerToPhoneMessage` |
    | `/ws/station` | HTTP Basic `serial:secret` | `StationMessage` | `ServerToStationMessage` |

    Close codes: 4401 unauthenticated, 4408 timeout, 4409 replaced by a newer connection,
    4429 rate limit, 1009 message too large, 1012 restarting, 1013 try again later.
security:
  - sessionToken: []
paths:
  /auth/request-code:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Email a sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204':
          description: Accepted. The answer is the same for every address.
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Exchange a sign-in code for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        '400':
          description: '`code_invalid` for a wrong, used or expired code, or `validation_failed`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Extend the calling session by 180 days
      responses:
        '200':
          description: A new token for the same session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionToken' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: End the calling session, its sockets and its device token
      responses:
        '204':
          description: The session has ended.
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getCurrentUser
      tags: [account]
      summary: Get the calling user
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCurrentUser
      tags: [account]
      summary: Change the settings of the calling user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCurrentUser
      tags: [account]
      summary: Delete the account with all its data and sessions
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '#/components/responses/Failure' }
  /stations:
    get:
      operationId: listStations
      tags: [stations]
      summary: List the stations of the calling user, oldest first
      responses:
        '200':
          description: The stations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StationList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: claimStation
      tags: [stations]
      summary: Claim a station with the secret that it reported in its handshake
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StationClaim' }
      responses:
        '200':
          description: The station is already the caller's; its name and time zone are unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Station' }
        '201':
          description: The station is added to the profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Station' }
        '409':
          description: '`claim_unconfirmed`, `station_owned` or `station_limit_reached`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /stations/{stationId}:
    patch:
      operationId: updateStation
      tags: [stations]
      summary: Rename a station or change its time zone
      parameters:
        - $ref: '#/components/parameters/StationId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StationUpdate' }
      responses:
        '200':
          description: The updated station.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Station' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeStation
      tags: [stations]
      summary: Remove a station with its alert rules and history
      parameters:
        - $ref: '#/components/parameters/StationId'
      responses:
        '204':
          description: The station is removed.
        default: { $ref: '#/components/responses/Failure' }
  /stations/{stationId}/history:
    get:
      operationId: getHistory
      tags: [history]
      summary: Get the energy of one local day, week or month
      parameters:
        - $ref: '#/components/parameters/StationId'
        - name: period
          in: query
          required: true
          schema: { $ref: '#/components/schemas/HistoryPeriod' }
        - name: date
          in: query
          description: Any local date within the period. The default is the station's current date.
          schema: { type: string, format: date }
      responses:
        '200':
          description: Hour buckets for a day; day buckets for a week or a month.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/History' }
        '409':
          description: '`history_unsupported`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /stations/{stationId}/history/export:
    get:
      operationId: exportHistory
      tags: [history]
      summary: Export the hour buckets of at most 400 local days
      parameters:
        - $ref: '#/components/parameters/StationId'
        - name: startDate
          in: query
          required: true
          description: The first local date.
          schema: { type: string, format: date }
        - name: endDate
          in: query
          required: true
          description: The last local date, inclusive.
          schema: { type: string, format: date }
      responses:
        '200':
          description: A CSV file.
          content:
            text/csv:
              schema: { type: string }
        '409':
          description: '`history_unsupported`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /stations/{stationId}/alerts:
    get:
      operationId: listAlertRules
      tags: [alerts]
      summary: List the alert rules of a station, one for each type
      parameters:
        - $ref: '#/components/parameters/StationId'
      responses:
        '200':
          description: The rules.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertRuleList' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateAlertRules
      tags: [alerts]
      summary: Change the listed rule types and keep the others
      parameters:
        - $ref: '#/components/parameters/StationId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertRulesUpdate' }
      responses:
        '200':
          description: All rules of the station.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertRuleList' }
        default: { $ref: '#/components/responses/Failure' }
  /stations/{stationId}/firmware:
    get:
      operationId: getFirmwareJob
      tags: [firmware]
      summary: Get the latest firmware job of a station
      parameters:
        - $ref: '#/components/parameters/StationId'
      responses:
        '200':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FirmwareJob' }
        '404':
          description: '`not_found` when the station has no job.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: startFirmwareJob
      tags: [firmware]
      summary: Start or retry a firmware update
      parameters:
        - $ref: '#/components/parameters/StationId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FirmwareJobRequest' }
      responses:
        '201':
          description: The new job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FirmwareJob' }
        '409':
          description: '`station_offline`, `charge_too_low`, `job_in_progress` or `firmware_up_to_date`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /devices:
    put:
      operationId: registerDevice
      tags: [alerts]
      summary: Register the device token of the calling session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '204':
          description: The token belongs to the calling session.
        default: { $ref: '#/components/responses/Failure' }
  /notifications:
    get:
      operationId: listNotifications
      tags: [alerts]
      summary: List past notifications, newest first
      parameters:
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: { type: string }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Failure' }
  /firmware/latest:
    get:
      operationId: getLatestFirmware
      tags: [firmware]
      summary: Get the newest release for a model
      security: []
      parameters:
        - name: model
          in: query
          required: true
          schema: { type: string }
      responses:
        '200':
          description: The release.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FirmwareRelease' }
        '404':
          description: '`not_found` when the model has no release.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /firmware/files/{sha256}:
    get:
      operationId: downloadFirmware
      tags: [firmware]
      summary: Download a firmware file, whole or by range
      security: []
      parameters:
        - name: sha256
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: The file.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /healthz:
    get:
      operationId: checkLiveness
      tags: [health]
      summary: Check that the process serves requests
      security: []
      responses:
        '204':
          description: The process is running.
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: checkReadiness
      tags: [health]
      summary: Check that the database is reachable
      security: []
      responses:
        '204':
          description: The instance is ready.
        default: { $ref: '#/components/responses/Failure' }
  /admin/stations:
    post:
      operationId: provisionStation
      tags: [admin]
      summary: Register a manufactured unit
      security: [{ adminToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StationProvisioning' }
      responses:
        '201':
          description: The credentials of the unit. The secret is shown once.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StationCredentials' }
        '409':
          description: '`serial_exists`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/firmware:
    post:
      operationId: publishFirmware
      tags: [admin]
      summary: Publish a signed firmware release
      security: [{ adminToken: [] }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FirmwareUpload' }
      responses:
        '201':
          description: The release.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FirmwareRelease' }
        '400':
          description: '`signature_invalid` or `validation_failed`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '409':
          description: '`version_exists`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /metrics:
    get:
      operationId: getMetrics
      tags: [admin]
      summary: Get Prometheus metrics
      security: [{ adminToken: [] }]
      responses:
        '200':
          description: The Prometheus text format.
          content:
            text/plain:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    adminToken: { type: http, scheme: bearer }
  parameters:
    StationId:
      name: stationId
      in: path
      required: true
      description: A station of another user is answered with 404.
      schema: { type: string }
  responses:
    Failure:
      description: |
        400 `request_invalid` or `validation_failed`; 401 `unauthenticated`, only for a missing,
        expired or revoked token; 404 `not_found`; 413 `payload_too_large`; 415
        `unsupported_media_type`; 429 `rate_limited`, with `Retry-After`; 500 `internal_error`;
        503 `service_unavailable`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    ErrorCode:
      type: string
      enum:
        - request_invalid
        - validation_failed
        - unauthenticated
        - not_found
        - method_not_allowed
        - request_timeout
        - payload_too_large
        - unsupported_media_type
        - range_not_satisfiable
        - rate_limited
        - internal_error
        - service_unavailable
        - code_invalid
        - claim_unconfirmed
        - station_owned
        - station_limit_reached
        - serial_exists
        - history_unsupported
        - station_offline
        - charge_too_low
        - job_in_progress
        - firmware_up_to_date
        - signature_invalid
        - version_exists
        - message_invalid
        - command_invalid
        - command_expired
        - command_failed
        - profile_invalid
    ErrorResponse:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical English for logs. The app chooses its own words from `code`.
        fields:
          type: object
          description: The cause for each invalid field, by JSON name.
          additionalProperties: { type: string }

    # Accounts
    User:
      type: object
      required: [id, email, emailAlertsEnabled, createdAt]
      properties:
        id: { type: string }
        email: { type: string }
        emailAlertsEnabled: { type: boolean }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        emailAlertsEnabled: { type: boolean }
    CodeRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          description: The server trims and lowercases it.
          x-oapi-codegen-extra-tags: { validate: 'required' }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required' }
        code:
          type: string
          description: Six digits. Spaces around or inside them are ignored.
          x-oapi-codegen-extra-tags: { validate: 'required,max=64' }
    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }

    # Stations
    ConnectionKind:
      type: string
      description: The server reports `remote` or `offline`; only the app knows `direct`.
      enum: [remote, direct, offline]
    NetworkInfo:
      type: object
      required: [ssid, rssiDbm, ip, mac]
      properties:
        ssid:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'max=32' }
        rssiDbm: { type: integer }
        ip: { type: string, x-oapi-codegen-extra-tags: { validate: 'max=45' } }
        mac: { type: string, x-oapi-codegen-extra-tags: { validate: 'max=23' } }
    Station:
      type: object
      required:
        [
          id,
          ownerId,
          serial,
          model,
          modelName,
          name,
          capacityWh,
          ratedOutputW,
          firmwareVersion,
          historySupported,
          historyMinFirmwareVersion,
          timeZone,
          connection,
          lastSeenAt,
          lastSeenAgeMs,
          network,
          lastTelemetry,
        ]
      properties:
        id:
          type: string
          description: Each ownership of a unit has a new id.
        ownerId: { type: string }
        serial: { type: string }
        model:
          type: string
          description: The model code, such as `WK-1500`.
        modelName: { type: string }
        name: { type: string }
        capacityWh: { type: integer }
        ratedOutputW: { type: integer }
        firmwareVersion: { type: string }
        historySupported: { type: boolean }
        historyMinFirmwareVersion:
          type: string
          nullable: true
          description: Null for a model that never supports history.
        timeZone:
          type: string
          description: An IANA time zone name.
        connection: { $ref: '#/components/schemas/ConnectionKind' }
        lastSeenAt:
          type: string
          format: date-time
          nullable: true
          description: When the server received `lastTelemetry`. Null before the first frame.
        lastSeenAgeMs:
          type: integer
          format: int64
          nullable: true
          description: The age of `lastSeenAt` on the server's clock.
        network:
          allOf: [{ $ref: '#/components/schemas/NetworkInfo' }]
          nullable: true
          description: Null unless `connection` is `remote`.
        lastTelemetry:
          allOf: [{ $ref: '#/components/schemas/Telemetry' }]
          nullable: true
    StationList:
      type: object
      required: [stations]
      properties:
        stations:
          type: array
          items: { $ref: '#/components/schemas/Station' }
    StationClaim:
      type: object
      required: [serial, claimSecret, name, timeZone]
      properties:
        serial:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=64' }
        claimSecret:
          type: string
          minLength: 16
          maxLength: 128
          x-oapi-codegen-extra-tags: { validate: 'required,min=16,max=128' }
        name:
          type: string
          description: 1 to 32 Unicode code points after trimming.
        timeZone:
          type: string
          description: An IANA time zone name.
    StationUpdate:
      type: object
      properties:
        name:
          type: string
          description: 1 to 32 Unicode code points after trimming.
        timeZone:
          type: string
          description: An IANA time zone name.
    StationProvisioning:
      type: object
      required: [serial, model]
      properties:
        serial:
          type: string
          description: 1 to 64 letters, digits or hyphens. The server trims and uppercases it.
          x-oapi-codegen-extra-tags: { validate: 'required' }
        model:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required' }
    StationCredentials:
      type: object
      required: [serial, secret]
      properties:
        serial: { type: string }
        secret: { type: string }

    # Telemetry
    PortKey:
      type: string
      enum: [ac, v12, usb]
    InputSource:
      type: string
      enum: [none, mains, solar, vehicle]
    ProfileId:
      type: string
      enum: [max, balanced, conservative, custom]
    PortState:
      type: object
      required: [key, 'on', watts, pending]
      properties:
        key: { $ref: '#/components/schemas/PortKey' }
        'on': { type: boolean }
        watts: { type: number, format: double }
        pending:
          type: boolean
          description: True while the station is switching the port.
    TelemetryReport:
      type: object
      description: A frame as a station sends it, before the server validates and stamps it.
      required:
        [
          socPct,
          wattsIn,
          wattsOut,
          whRemaining,
          tempC,
          charging,
          inputSource,
          ports,
          profileId,
          maxChargePct,
          minDischargePct,
        ]
      properties:
        socPct: { type: number, format: double }
        wattsIn: { type: number, format: double }
        wattsOut: { type: number, format: double }
        whRemaining: { type: number, format: double }
        tempC: { type: number, format: double, nullable: true }
        charging: { type: boolean }
        inputSource: { $ref: '#/components/schemas/InputSource' }
        ports:
          type: array
          items: { $ref: '#/components/schemas/PortState' }
        profileId: { $ref: '#/components/schemas/ProfileId' }
        maxChargePct: { type: integer }
        minDischargePct: { type: integer }
    Telemetry:
      type: object
      required:
        [
          stationId,
          ts,
          socPct,
          wattsIn,
          wattsOut,
          whRemaining,
          tempC,
          charging,
          inputSource,
          ports,
          profileId,
          maxChargePct,
          minDischargePct,
        ]
      properties:
        stationId:
          type: string
          description: The serial on a direct connection.
        ts:
          type: string
          format: date-time
          description: The time of receipt.
        socPct: { type: integer, minimum: 0, maximum: 100 }
        wattsIn: { type: number, format: double }
        wattsOut: { type: number, format: double }
        whRemaining: { type: number, format: double }
        tempC: { type: number, format: double, nullable: true }
        charging: { type: boolean }
        inputSource: { $ref: '#/components/schemas/InputSource' }
        ports:
          type: array
          items: { $ref: '#/components/schemas/PortState' }
        profileId: { $ref: '#/components/schemas/ProfileId' }
        maxChargePct: { type: integer }
        minDischargePct: { type: integer }

    # History
    HistoryPeriod:
      type: string
      enum: [day, week, month]
    BucketPeriod:
      type: string
      enum: [hour, day]
    EnergyBucket:
      type: object
      required: [stationId, start, period, whIn, whOut]
      properties:
        stationId: { type: string }
        start: { type: string, format: date-time }
        period: { $ref: '#/components/schemas/BucketPeriod' }
        whIn: { type: number, format: double }
        whOut: { type: number, format: double }
    HistorySlot:
      type: object
      description: One bar of the chart. It has data when a bucket has the same `start`.
      required: [start, localDate, localTime]
      properties:
        start: { type: string, format: date-time }
        localDate: { type: string, format: date }
        localTime:
          type: string
          description: The local start as `HH:mm`. It repeats on the day that daylight saving time ends.
    History:
      type: object
      required:
        [
          period,
          timeZone,
          startDate,
          endDate,
          today,
          slots,
          buckets,
          totalWhIn,
          totalWhOut,
        ]
      properties:
        period: { $ref: '#/components/schemas/HistoryPeriod' }
        timeZone: { type: string }
        startDate:
          type: string
          format: date
          description: The first local date of the period.
        endDate:
          type: string
          format: date
          description: The last local date of the period, inclusive.
        today:
          type: string
          format: date
          description: The station's current local date.
        slots:
          type: array
          items: { $ref: '#/components/schemas/HistorySlot' }
          description: Every hour or day of the period in order, with or without data.
        buckets:
          type: array
          items: { $ref: '#/components/schemas/EnergyBucket' }
          description: In order. A slot without data has no bucket.
        totalWhIn: { type: number, format: double }
        totalWhOut: { type: number, format: double }

    # Alerts
    AlertType:
      type: string
      enum:
        - lowCharge
        - timeToEmpty
        - full
        - highUse
        - criticalTemperature
        - outage
        - offline
    AlertRule:
      type: object
      required: [id, stationId, type, threshold, enabled, lastFiredAt]
      properties:
        id: { type: string }
        stationId: { type: string }
        type: { $ref: '#/components/schemas/AlertType' }
        threshold:
          type: number
          format: double
          nullable: true
          description: Percent for `lowCharge`, minutes for `timeToEmpty`, watts for `highUse`; otherwise null.
        enabled: { type: boolean }
        lastFiredAt: { type: string, format: date-time, nullable: true }
    AlertRuleList:
      type: object
      required: [rules]
      properties:
        rules:
          type: array
          items: { $ref: '#/components/schemas/AlertRule' }
    AlertRuleUpdate:
      type: object
      required: [type, enabled]
      properties:
        type: { $ref: '#/components/schemas/AlertType' }
        threshold:
          type: number
          format: double
          nullable: true
          description: 1 to 99 for `lowCharge`, 1 to 1440 for `timeToEmpty`, 1 to the rated output for `highUse`. Null or absent keeps the stored value.
        enabled:
          type: boolean
          description: Must be true for `criticalTemperature`.
          x-go-type: '*bool'
          x-oapi-codegen-extra-tags: { validate: 'required' }
    AlertRulesUpdate:
      type: object
      required: [rules]
      properties:
        rules:
          type: array
          items: { $ref: '#/components/schemas/AlertRuleUpdate' }
          maxItems: 7
          x-oapi-codegen-extra-tags: { validate: 'required,max=7,dive' }
    DevicePlatform:
      type: string
      enum: [ios, android]
    DeviceRegistration:
      type: object
      required: [token, platform]
      properties:
        token:
          type: string
          description: A lowercase UUID, one for each install.
          x-oapi-codegen-extra-tags: { validate: 'required,uuid' }
        platform:
          allOf: [{ $ref: '#/components/schemas/DevicePlatform' }]
          x-oapi-codegen-extra-tags: { validate: 'required,oneof=ios android' }
    NotificationType:
      type: string
      enum:
        - lowCharge
        - timeToEmpty
        - full
        - highUse
        - criticalTemperature
        - outage
        - offline
        - firmwareDone
        - firmwareFailed
    Notification:
      type: object
      required: [id, stationId, type, title, body, createdAt]
      properties:
        id: { type: string }
        stationId: { type: string }
        type: { $ref: '#/components/schemas/NotificationType' }
        title: { type: string }
        body: { type: string }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [notifications, nextCursor]
      properties:
        notifications:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.

    # Firmware
    FirmwareRelease:
      type: object
      required:
        [
          model,
          version,
          notesUrl,
          minAppVersion,
          fileUrl,
          sizeBytes,
          sha256,
          signature,
        ]
      properties:
        model: { type: string }
        version: { type: string }
        notesUrl: { type: string }
        minAppVersion: { type: string }
        fileUrl: { type: string }
        sizeBytes: { type: integer, format: int64 }
        sha256:
          type: string
          description: Lowercase hex.
        signature:
          type: string
          description: Base64 Ed25519 signature of `model + "\n" + version + "\n" + sha256`.
    FirmwareUpload:
      type: object
      required: [file, model, version, notesUrl, minAppVersion, signature]
      properties:
        file: { type: string, format: binary }
        model: { type: string }
        version: { type: string }
        notesUrl: { type: string }
        minAppVersion: { type: string }
        signature: { type: string }
    FirmwareState:
      type: string
      enum:
        - idle
        - downloading
        - transferring
        - installing
        - rebooting
        - done
        - failed
    FirmwareJob:
      type: object
      required: [id, stationId, version, state, progressPct, error, updatedAt]
      properties:
        id: { type: string }
        stationId: { type: string }
        version: { type: string }
        state: { $ref: '#/components/schemas/FirmwareState' }
        progressPct:
          type: integer
          minimum: 0
          maximum: 100
          description: The progress of the current state.
        error:
          type: string
          nullable: true
          description: The cause of a failure. A station reports `download_failed`, `hash_mismatch`, `signature_invalid`, `transfer_failed`, `install_failed` or `charge_too_low`; the server adds `timeout` and `version_unchanged`. Other values may occur.
        updatedAt: { type: string, format: date-time }
    FirmwareJobRequest:
      type: object
      required: [version]
      properties:
        version:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=64' }
    FirmwareProgress:
      type: object
      required: [id, state, progressPct]
      properties:
        id:
          type: string
          description: The id of the job.
          x-oapi-codegen-extra-tags: { validate: 'required,max=64' }
        state: { $ref: '#/components/schemas/FirmwareState' }
        progressPct: { type: integer }
        error:
          type: string
          nullable: true
          description: See `FirmwareJob.error`.

    # Socket messages
    PortCommand:
      type: object
      required: [key, 'on']
      properties:
        key: { $ref: '#/components/schemas/PortKey' }
        'on': { type: boolean, x-go-type: '*bool' }
    ProfileCommand:
      type: object
      description: A fixed profile must carry its own limits.
      required: [id, maxChargePct, minDischargePct]
      properties:
        id: { $ref: '#/components/schemas/ProfileId' }
        maxChargePct: { type: integer, x-go-type: '*int' }
        minDischargePct: { type: integer, x-go-type: '*int' }
    CommandStatus:
      type: string
      enum: [applied, rejected]
    AuthMessage:
      type: object
      description: The first message of a phone.
      required: [type, token]
      properties:
        type: { type: string, enum: [auth] }
        token: { type: string }
        deviceToken:
          type: string
          description: The token of `registerDevice`. Only a socket with one receives notifications.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,max=36' }
    ReadyMessage:
      type: object
      required: [type, serverTime]
      properties:
        type: { type: string, enum: [ready] }
        serverTime: { type: string, format: date-time }
    SubscribeMessage:
      type: object
      description: Answered with the last frame and the active firmware job, where they exist.
      required: [type, stationId]
      properties:
        type: { type: string, enum: [subscribe] }
        stationId: { type: string }
    UnsubscribeMessage:
      type: object
      required: [type, stationId]
      properties:
        type: { type: string, enum: [unsubscribe] }
        stationId: { type: string }
    TelemetryMessage:
      type: object
      required: [type, telemetry, ageMs]
      properties:
        type: { type: string, enum: [telemetry] }
        telemetry: { $ref: '#/components/schemas/Telemetry' }
        ageMs:
          type: integer
          format: int64
          description: 0 for a live frame; the age on the sender's clock for a snapshot.
    FirmwareMessage:
      type: object
      required: [type, job]
      properties:
        type: { type: string, enum: [firmware] }
        job: { $ref: '#/components/schemas/FirmwareJob' }
    CommandMessage:
      type: object
      description: Carries either `port` or `profile`. A command is never queued or resent.
      required: [type, commandId, stationId, expiresAt]
      properties:
        type: { type: string, enum: [command] }
        commandId: { type: string, maxLength: 64 }
        stationId: { type: string }
        expiresAt:
          type: string
          format: date-time
          description: 8 s after the tap, on the clock of `serverTime`. The station discards an expired command.
        port: { $ref: '#/components/schemas/PortCommand' }
        profile: { $ref: '#/components/schemas/ProfileCommand' }
    CommandResultMessage:
      type: object
      description: A station sends it after the frame that shows the effect.
      required: [type, commandId, status]
      properties:
        type: { type: string, enum: [commandResult] }
        commandId: { type: string }
        status: { $ref: '#/components/schemas/CommandStatus' }
        code: { $ref: '#/components/schemas/ErrorCode' }
    StationsChangedMessage:
      type: object
      description: A station was added, renamed, updated or removed.
      required: [type]
      properties:
        type: { type: string, enum: [stationsChanged] }
    NotificationMessage:
      type: object
      required: [type, notification]
      properties:
        type: { type: string, enum: [notification] }
        notification: { $ref: '#/components/schemas/Notification' }
    AckMessage:
      type: object
      required: [type, notificationId]
      properties:
        type: { type: string, enum: [ack] }
        notificationId:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=36' }
    PingMessage:
      type: object
      description: Sent every 20 s. No `pong` within 10 s means that the connection is lost.
      required: [type]
      properties:
        type: { type: string, enum: [ping] }
    PongMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [pong] }
    ErrorMessage:
      type: object
      required: [type, code, message]
      properties:
        type: { type: string, enum: [error] }
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        stationId: { type: string }
    HandshakeMessage:
      type: object
      description: The first message of a station, within 10 s. It repeats the handshake to report a new `claimSecret` or a factory reset.
      required: [type, firmwareVersion, network]
      properties:
        type: { type: string, enum: [handshake] }
        firmwareVersion:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'max=64' }
        network: { $ref: '#/components/schemas/NetworkInfo' }
        claimSecret:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'omitempty,min=16,max=128' }
        factoryReset: { type: boolean }
    HandshakeAckMessage:
      type: object
      description: The handshake is stored. The station sets its clock and discards `claimSecret` and `factoryReset`.
      required: [type, serverTime]
      properties:
        type: { type: string, enum: [handshakeAck] }
        serverTime: { type: string, format: date-time }
    StationTelemetryMessage:
      type: object
      required: [type, telemetry]
      properties:
        type: { type: string, enum: [telemetry] }
        telemetry: { $ref: '#/components/schemas/TelemetryReport' }
    NetworkMessage:
      type: object
      required: [type, network]
      properties:
        type: { type: string, enum: [network] }
        network: { $ref: '#/components/schemas/NetworkInfo' }
    SetReportIntervalMessage:
      type: object
      description: The station reports every `intervalMs` for `durationMs`, then returns to every 10 s.
      required: [type, intervalMs, durationMs]
      properties:
        type: { type: string, enum: [setReportInterval] }
        intervalMs: { type: integer }
        durationMs: { type: integer }
    InstallFirmwareMessage:
      type: object
      required: [type, jobId, release]
      properties:
        type: { type: string, enum: [installFirmware] }
        jobId: { type: string }
        release: { $ref: '#/components/schemas/FirmwareRelease' }
    StationFirmwareMessage:
      type: object
      required: [type, job]
      properties:
        type: { type: string, enum: [firmware] }
        job: { $ref: '#/components/schemas/FirmwareProgress' }
    PhoneMessage:
      oneOf:
        - $ref: '#/components/schemas/AuthMessage'
        - $ref: '#/components/schemas/SubscribeMessage'
        - $ref: '#/components/schemas/UnsubscribeMessage'
        - $ref: '#/components/schemas/CommandMessage'
        - $ref: '#/components/schemas/AckMessage'
        - $ref: '#/components/schemas/PingMessage'
        - $ref: '#/components/schemas/PongMessage'
      discriminator:
        propertyName: type
        mapping:
          auth: '#/components/schemas/AuthMessage'
          subscribe: '#/components/schemas/SubscribeMessage'
          unsubscribe: '#/components/schemas/UnsubscribeMessage'
          command: '#/components/schemas/CommandMessage'
          ack: '#/components/schemas/AckMessage'
          ping: '#/components/schemas/PingMessage'
          pong: '#/components/schemas/PongMessage'
    ServerToPhoneMessage:
      oneOf:
        - $ref: '#/components/schemas/ReadyMessage'
        - $ref: '#/components/schemas/TelemetryMessage'
        - $ref: '#/components/schemas/FirmwareMessage'
        - $ref: '#/components/schemas/CommandResultMessage'
        - $ref: '#/components/schemas/StationsChangedMessage'
        - $ref: '#/components/schemas/NotificationMessage'
        - $ref: '#/components/schemas/PingMessage'
        - $ref: '#/components/schemas/PongMessage'
        - $ref: '#/components/schemas/ErrorMessage'
      discriminator:
        propertyName: type
        mapping:
          ready: '#/components/schemas/ReadyMessage'
          telemetry: '#/components/schemas/TelemetryMessage'
          firmware: '#/components/schemas/FirmwareMessage'
          commandResult: '#/components/schemas/CommandResultMessage'
          stationsChanged: '#/components/schemas/StationsChangedMessage'
          notification: '#/components/schemas/NotificationMessage'
          ping: '#/components/schemas/PingMessage'
          pong: '#/components/schemas/PongMessage'
          error: '#/components/schemas/ErrorMessage'
    StationMessage:
      oneOf:
        - $ref: '#/components/schemas/HandshakeMessage'
        - $ref: '#/components/schemas/StationTelemetryMessage'
        - $ref: '#/components/schemas/NetworkMessage'
        - $ref: '#/components/schemas/CommandResultMessage'
        - $ref: '#/components/schemas/StationFirmwareMessage'
        - $ref: '#/components/schemas/PingMessage'
        - $ref: '#/components/schemas/PongMessage'
      discriminator:
        propertyName: type
        mapping:
          handshake: '#/components/schemas/HandshakeMessage'
          telemetry: '#/components/schemas/StationTelemetryMessage'
          network: '#/components/schemas/NetworkMessage'
          commandResult: '#/components/schemas/CommandResultMessage'
          firmware: '#/components/schemas/StationFirmwareMessage'
          ping: '#/components/schemas/PingMessage'
          pong: '#/components/schemas/PongMessage'
    ServerToStationMessage:
      oneOf:
        - $ref: '#/components/schemas/HandshakeAckMessage'
        - $ref: '#/components/schemas/SetReportIntervalMessage'
        - $ref: '#/components/schemas/CommandMessage'
        - $ref: '#/components/schemas/InstallFirmwareMessage'
        - $ref: '#/components/schemas/PingMessage'
        - $ref: '#/components/schemas/PongMessage'
        - $ref: '#/components/schemas/ErrorMessage'
      discriminator:
        propertyName: type
        mapping:
          handshakeAck: '#/components/schemas/HandshakeAckMessage'
          setReportInterval: '#/components/schemas/SetReportIntervalMessage'
          command: '#/components/schemas/CommandMessage'
          installFirmware: '#/components/schemas/InstallFirmwareMessage'
          ping: '#/components/schemas/PingMessage'
          pong: '#/components/schemas/PongMessage'
          error: '#/components/schemas/ErrorMessage'
