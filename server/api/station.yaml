openapi: 3.0.3
info:
  title: Wattkeep station local API
  version: 1.0.0
  description: |
    Served by a station on its own access point, which a per-unit WPA2 password protects.
    It takes no token.

    `/ws` is a WebSocket for several phones at once. It carries the `PhoneMessage` and
    `ServerToPhoneMessage` of openapi.yaml, starting at `ready` with no `auth`, and its
    `stationId` is the serial.
paths:
  /identity:
    get:
      operationId: getIdentity
      tags: [station]
      summary: Identify the station
      responses:
        '200':
          description: The identity.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StationIdentity' }
        default: { $ref: '#/components/responses/Failure' }
  /wifi/networks:
    get:
      operationId: listWifiNetworks
      tags: [station]
      summary: Scan for Wi-Fi networks
      responses:
        '200':
          description: One entry for each access point, so an SSID may repeat or be empty.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WifiNetworkList' }
        default: { $ref: '#/components/responses/Failure' }
  /wifi/join:
    post:
      operationId: joinWifiNetwork
      tags: [station]
      summary: Join a Wi-Fi network and report a claim secret to the server
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WifiJoinRequest' }
      responses:
        '202':
          description: The station is joining. Poll `/wifi/status`.
        default: { $ref: '#/components/responses/Failure' }
  /wifi/status:
    get:
      operationId: getWifiStatus
      tags: [station]
      summary: Get the progress of the last join
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WifiStatus' }
        default: { $ref: '#/components/responses/Failure' }
  /firmware:
    put:
      operationId: uploadFirmware
      tags: [station]
      summary: Transfer a firmware file and install it
      parameters:
        - name: jobId
          in: query
          required: true
          schema: { type: string }
        - name: version
          in: query
          required: true
          schema: { type: string }
        - name: sha256
          in: query
          required: true
          schema: { type: string }
        - name: signature
          in: query
          required: true
          schema: { type: string }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '202':
          description: The file is verified. Progress follows as `firmware` messages on `/ws`.
        '400':
          description: '`hash_mismatch`, `signature_invalid` or `validation_failed`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocalErrorResponse' }
        '409':
          description: '`charge_too_low`, `job_in_progress` or `firmware_up_to_date`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocalErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
components:
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/LocalErrorResponse' }
  schemas:
    LocalErrorCode:
      type: string
      enum:
        - request_invalid
        - validation_failed
        - not_found
        - payload_too_large
        - internal_error
        - charge_too_low
        - job_in_progress
        - firmware_up_to_date
        - hash_mismatch
        - signature_invalid
    LocalErrorResponse:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/LocalErrorCode' }
        message: { type: string }
    StationIdentity:
      type: object
      required: [serial, model, firmwareVersion, capacityWh]
      properties:
        serial: { type: string }
        model:
          type: string
          description: The model code. It may be one that the app does not support.
        firmwareVersion: { type: string }
        capacityWh: { type: integer }
    WifiNetwork:
      type: object
      required: [ssid, rssiDbm, secured]
      properties:
        ssid: { type: string }
        rssiDbm: { type: integer }
        secured: { type: boolean }
    WifiNetworkList:
      type: object
      required: [networks]
      properties:
        networks:
          type: array
          items: { $ref: '#/components/schemas/WifiNetwork' }
    WifiJoinRequest:
      type: object
      required: [ssid, password, hidden, claimSecret]
      properties:
        ssid:
          type: string
          description: 1 to 32 UTF-8 bytes, never trimmed.
        password:
          type: string
          description: Empty for an open network; otherwise at least 8 characters and at most 63 bytes, never trimmed.
        hidden: { type: boolean }
        claimSecret: { type: string, minLength: 16, maxLength: 128 }
    WifiState:
      type: string
      description: The state is `cloudConnected` once the server has acknowledged the handshake.
      enum: [idle, joining, joined, cloudConnected, failed]
    WifiError:
      type: string
      enum: [wrong_password, network_not_found, no_internet]
    WifiStatus:
      type: object
      description: It has `error` only when `state` is `failed`.
      required: [state]
      properties:
        state: { $ref: '#/components/schemas/WifiState' }
        error: { $ref: '#/components/schemas/WifiError' }
