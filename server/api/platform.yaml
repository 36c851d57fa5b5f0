openapi: 3.0.3
info:
  title: Kløver platform API
  version: 1.0.0
  description: |
    The API through which the clubs' management platform publishes to Kløver. The bearer is an API
    key. Records that both APIs share are defined in `member.yaml`.

    - The platform chooses the UUIDs, and every write is idempotent.
    - A `PUT` body is the whole record without its `id`. An optional field may be omitted or null,
      and optional text may also be empty. Unknown fields are ignored.
    - Timestamps are RFC 3339 with any UTC offset. Responses use UTC with millisecond precision.
    - String lengths count Unicode code points. A string of format `trimmed` is trimmed first.
    - A JSON body is at most 1 MiB. Every refusal is a `Problem`.
servers:
  - url: /platform
security:
  - apiKey: []

paths:
  /clubs:
    get:
      operationId: listClubs
      tags: [clubs]
      summary: List all clubs, by name
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /clubs/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: putClub
      tags: [clubs]
      summary: Create or replace a club
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClubInput' } } }
      responses:
        '200':
          description: The stored club.
          content: { application/json: { schema: { $ref: '#/components/schemas/Club' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /clubs/{id}/files/{fileId}:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: putFile
      tags: [clubs]
      summary: Upload an image
      description: >-
        JPEG, PNG or WebP, recognized by content, up to 10 MiB and 50 megapixels. Refusals are
        `unsupported_media_type`, `payload_too_large` and `id_conflict`.
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/FileInput' } } }
      responses:
        '200':
          description: The stored image.
          content: { application/json: { schema: { $ref: '#/components/schemas/File' } } }
        default: { $ref: '#/components/responses/Refusal' }

  /clubs/{id}/applications:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listApplications
      tags: [members]
      summary: List a club's applications, newest first
      parameters:
        - name: status
          in: query
          schema: { $ref: './member.yaml#/components/schemas/ApplicationStatus' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /applications/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: decideApplication
      tags: [members]
      summary: Approve or reject a pending application
      description: >-
        Approval creates the membership. Repeating a decision changes nothing. Any other change to
        an application that is not pending is refused with `application_decided`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationDecision' } } }
      responses:
        '200':
          description: The decided application.
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /clubs/{id}/memberships:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listMemberships
      tags: [members]
      summary: List a club's memberships, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/MembershipPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /memberships/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateMembership
      tags: [members]
      summary: Suspend a member, lift a suspension or end a membership
      description: >-
        `suspended` sets the suspension, `active` lifts it, and `left` ends the membership. A
        member who has left keeps the status `left` until they rejoin, and `suspendedAt` shows
        whether they may.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MembershipUpdate' } } }
      responses:
        '200':
          description: The updated membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Membership' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /clubs/{id}/players/{playerCode}:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - name: playerCode
        in: path
        required: true
        description: The code, with or without the QR prefix `pc:`. Case, spaces and hyphens are ignored.
        schema: { type: string, maxLength: 64 }
    get:
      operationId: getPlayer
      tags: [members]
      summary: Find the membership that a player code identifies
      description: >-
        Finds only this club's active and suspended members, so check `status`.
      responses:
        '200':
          description: The membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Membership' } } }
        default: { $ref: '#/components/responses/Refusal' }

  /clubs/{id}/tournaments:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listTournaments
      tags: [schedule]
      summary: List a club's tournaments
      description: >-
        Upcoming items carry `levels` and `clock`. In past items both are null.
      parameters:
        - name: period
          in: query
          schema: { $ref: './member.yaml#/components/schemas/Period' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TournamentPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /tournaments/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: putTournament
      tags: [schedule]
      summary: Create or replace a tournament
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TournamentInput' } } }
      responses:
        '200':
          description: The stored tournament.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tournament' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /tournaments/{id}/clock:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: putClock
      tags: [schedule]
      summary: Publish a tournament's clock
      description: >-
        A state whose `updatedAt` is older than the stored one is ignored. On a running or paused
        tournament, the call sets `status` to match `pausedRemainingSec`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClockInput' } } }
      responses:
        '200':
          description: The stored clock state.
          content: { application/json: { schema: { $ref: './member.yaml#/components/schemas/ClockState' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /cash-nights/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: putCashNight
      tags: [schedule]
      summary: Create or replace a cash night
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CashNightInput' } } }
      responses:
        '200':
          description: The stored cash night.
          content: { application/json: { schema: { $ref: '#/components/schemas/CashNight' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /attendance:
    get:
      operationId: listAttendance
      tags: [schedule]
      summary: List the members who plan to come to an event, oldest signal first
      parameters:
        - name: eventType
          in: query
          required: true
          schema: { $ref: './member.yaml#/components/schemas/EventType' }
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }
        - name: eventId
          in: query
          required: true
          schema: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { validate: 'required' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttendancePage' } } }
        default: { $ref: '#/components/responses/Refusal' }

  /tournaments/{id}/results:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: putResults
      tags: [results]
      summary: Replace a tournament's results
      description: >-
        A `profileId` without a membership in the club is stored as null.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResultsInput' } } }
      responses:
        '200':
          description: The stored results.
          content: { application/json: { schema: { $ref: '#/components/schemas/Results' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /clubs/{id}/rankings:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: putRankings
      tags: [results]
      summary: Replace a season's leaderboard
      description: >-
        A `profileId` without a membership in the club is stored as null. Empty `rows` remove the
        season.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RankingsInput' } } }
      responses:
        '200':
          description: The stored leaderboard.
          content: { application/json: { schema: { $ref: '#/components/schemas/Rankings' } } }
        default: { $ref: '#/components/responses/Refusal' }

  /news/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: putNewsPost
      tags: [news]
      summary: Create or replace a post
      description: >-
        A post whose `publishedAt` is in the future stays hidden until then. Changing a poll's
        options after the first vote is refused with `poll_has_votes`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewsPostInput' } } }
      responses:
        '200':
          description: The stored post.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsPost' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteNewsPost
      tags: [news]
      summary: Delete a post with its poll and votes
      responses:
        '204': { description: The post does not exist any more. }
        default: { $ref: '#/components/responses/Refusal' }
  /polls/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getPoll
      tags: [news]
      summary: Get a poll with its vote counts
      responses:
        '200':
          description: The poll.
          content: { application/json: { schema: { $ref: '#/components/schemas/Poll' } } }
        default: { $ref: '#/components/responses/Refusal' }

  /clubs/{id}/threads:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listThreads
      tags: [messages]
      summary: List a club's threads, most recently active first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /threads/{id}/messages:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listMessages
      tags: [messages]
      summary: List a thread's messages, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: './member.yaml#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: sendMessage
      tags: [messages]
      summary: Send a message to the member
      description: >-
        A repeat of `id` by the club in the same thread returns the stored message. Refusals are
        `id_conflict` for any other reuse, and `thread_muted`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './member.yaml#/components/schemas/MessageInput' } } }
      responses:
        '200':
          description: The stored message.
          content: { application/json: { schema: { $ref: './member.yaml#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /threads/{id}/read:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: markThreadRead
      tags: [messages]
      summary: Mark the member's messages as read, up to and including one message
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './member.yaml#/components/schemas/ReadInput' } } }
      responses:
        '204': { description: Marked. }
        default: { $ref: '#/components/responses/Refusal' }
  /reports:
    get:
      operationId: listReports
      tags: [messages]
      summary: List the reports of all clubs, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportPage' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  securitySchemes:
    apiKey: { type: http, scheme: bearer }

  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 2000 }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 200, default: 30 }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=200' }

  responses:
    Refusal:
      description: A refusal or a failure.
      content: { application/problem+json: { schema: { $ref: './member.yaml#/components/schemas/Problem' } } }

  schemas:
    ClubInput:
      type: object
      required: [name, city, lat, lng, listedOnMap, publishesRankings, inviteCode]
      properties:
        name:
          type: string
          format: trimmed
          minLength: 1
          maxLength: 120
          x-oapi-codegen-extra-tags: { validate: 'required,max=120' }
        city:
          type: string
          format: trimmed
          minLength: 1
          maxLength: 120
          x-oapi-codegen-extra-tags: { validate: 'required,max=120' }
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-go-type: '*float64'
          x-oapi-codegen-extra-tags: { validate: 'required,min=-90,max=90' }
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-go-type: '*float64'
          x-oapi-codegen-extra-tags: { validate: 'required,min=-180,max=180' }
        listedOnMap:
          type: boolean
          x-go-type: '*bool'
          x-oapi-codegen-extra-tags: { validate: 'required' }
        publishesRankings:
          type: boolean
          x-go-type: '*bool'
          x-oapi-codegen-extra-tags: { validate: 'required' }
        inviteCode:
          type: string
          format: code
          minLength: 8
          maxLength: 64
          description: 8 characters of A-Z and 0-9, unique among clubs. Case, spaces and hyphens are ignored.
          example: AB12CD34
          x-oapi-codegen-extra-tags: { validate: 'required,len=8,alphanum' }
        brandColor:
          type: string
          format: trimmed
          nullable: true
          maxLength: 7
          pattern: '^(#[0-9A-Fa-f]{6})?$'
          example: '#1B7F5C'
          x-oapi-codegen-extra-tags: { validate: 'omitzero,len=7,hexcolor' }
        address:
          type: string
          format: trimmed
          nullable: true
          maxLength: 300
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=300' }
        logoFileId:
          type: string
          format: uuid
          nullable: true
          description: A file of this club. Create the club, upload the file, then set this field.
    Club:
      type: object
      required: [id, name, city, lat, lng, listedOnMap, publishesRankings, inviteCode, brandColor, address, logoFileId]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 120 }
        city: { type: string, maxLength: 120 }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        listedOnMap: { type: boolean }
        publishesRankings: { type: boolean }
        inviteCode: { type: string, maxLength: 8 }
        brandColor: { type: string, nullable: true, maxLength: 7 }
        address: { type: string, nullable: true, maxLength: 300 }
        logoFileId: { type: string, format: uuid, nullable: true }
    ClubPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Club' } }
        nextCursor: { $ref: './member.yaml#/components/schemas/NextCursor' }
    FileInput:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, maxLength: 10485760 }
    File:
      type: object
      description: The image as it is served, after rotation and downscaling.
      required: [id, clubId, contentType, width, height, sizeBytes]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        contentType: { type: string, maxLength: 40 }
        width: { type: integer }
        height: { type: integer }
        sizeBytes: { type: integer }

    Application:
      type: object
      required: [id, clubId, profileId, displayName, nickname, note, status, createdAt, decidedAt]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        profileId: { type: string, format: uuid }
        displayName: { type: string, nullable: true, maxLength: 40 }
        nickname: { type: string, nullable: true, maxLength: 40 }
        note: { type: string, nullable: true, maxLength: 300 }
        status: { $ref: './member.yaml#/components/schemas/ApplicationStatus' }
        createdAt: { type: string, format: date-time }
        decidedAt: { type: string, format: date-time, nullable: true }
    ApplicationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Application' } }
        nextCursor: { $ref: './member.yaml#/components/schemas/NextCursor' }
    ApplicationDecision:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [approved, rejected]
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }
    Membership:
      type: object
      required: [id, clubId, profileId, displayName, nickname, status, messagesMuted, joinedAt, suspendedAt, threadId]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        profileId: { type: string, format: uuid }
        displayName: { type: string, nullable: true, maxLength: 40 }
        nickname: { type: string, nullable: true, maxLength: 40 }
        status: { $ref: './member.yaml#/components/schemas/MembershipStatus' }
        messagesMuted: { type: boolean }
        joinedAt: { type: string, format: date-time }
        suspendedAt: { type: string, format: date-time, nullable: true }
        threadId: { type: string, format: uuid }
    MembershipPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Membership' } }
        nextCursor: { $ref: './member.yaml#/components/schemas/NextCursor' }
    MembershipUpdate:
      type: object
      required: [status]
      properties:
        status:
          allOf: [{ $ref: './member.yaml#/components/schemas/MembershipStatus' }]
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }

    TournamentInput:
      type: object
      required: [clubId, title, startsAt, structureName, status]
      properties:
        clubId:
          type: string
          format: uuid
          description: Cannot change.
          x-oapi-codegen-extra-tags: { validate: 'required' }
        title:
          type: string
          format: trimmed
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'required,max=200' }
        startsAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: { validate: 'required' }
        structureName:
          type: string
          format: trimmed
          minLength: 1
          maxLength: 120
          x-oapi-codegen-extra-tags: { validate: 'required,max=120' }
        status:
          allOf: [{ $ref: './member.yaml#/components/schemas/TournamentStatus' }]
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }
        description:
          type: string
          format: trimmed
          nullable: true
          maxLength: 5000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=5000' }
        startingStack:
          type: integer
          nullable: true
          minimum: 0
          maximum: 1000000000000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000000000' }
        lateRegistrationEndIndex:
          type: integer
          nullable: true
          minimum: 0
          maximum: 199
          description: Late registration closes when the level with this index ends.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=199' }
        anteType:
          nullable: true
          allOf: [{ $ref: './member.yaml#/components/schemas/AnteType' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        levels:
          type: array
          nullable: true
          maxItems: 200
          description: In playing order. Omitted or null, the stored levels stay.
          items: { $ref: '#/components/schemas/LevelInput' }
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: 'max=200,dive' }
    LevelInput:
      type: object
      required: [kind, durationSec]
      properties:
        kind:
          allOf: [{ $ref: './member.yaml#/components/schemas/LevelKind' }]
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }
        durationSec:
          type: integer
          minimum: 1
          maximum: 86400
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=1,max=86400' }
        smallBlind:
          type: integer
          nullable: true
          minimum: 0
          maximum: 1000000000000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000000000' }
        bigBlind:
          type: integer
          nullable: true
          minimum: 0
          maximum: 1000000000000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000000000' }
        ante:
          type: integer
          nullable: true
          minimum: 0
          maximum: 1000000000000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000000000' }
        note:
          type: string
          format: trimmed
          nullable: true
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
    Tournament:
      type: object
      required: [id, clubId, title, startsAt, structureName, status, description, startingStack, lateRegistrationEndIndex, anteType, attendeeCount, levels, clock]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        title: { type: string, maxLength: 200 }
        startsAt: { type: string, format: date-time }
        structureName: { type: string, maxLength: 120 }
        status: { $ref: './member.yaml#/components/schemas/TournamentStatus' }
        description: { type: string, nullable: true, maxLength: 5000 }
        startingStack: { type: integer, nullable: true }
        lateRegistrationEndIndex: { type: integer, nullable: true }
        anteType: { nullable: true, allOf: [{ $ref: './member.yaml#/components/schemas/AnteType' }] }
        attendeeCount: { type: integer }
        levels:
          type: array
          nullable: true
          maxItems: 200
          items: { $ref: './member.yaml#/components/schemas/Level' }
          x-go-type-skip-optional-pointer: true
        clock: { nullable: true, allOf: [{ $ref: './member.yaml#/components/schemas/ClockState' }] }
    TournamentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Tournament' } }
        nextCursor: { $ref: './member.yaml#/components/schemas/NextCursor' }
    ClockInput:
      type: object
      required: [currentLevelIndex, levelStartedAt, updatedAt]
      properties:
        currentLevelIndex:
          type: integer
          minimum: 0
          maximum: 199
          description: The index of one of the tournament's levels.
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=199' }
        levelStartedAt:
          type: string
          format: date-time
          description: To resume, move it forward by the length of the pause.
          x-oapi-codegen-extra-tags: { validate: 'required' }
        pausedRemainingSec:
          type: integer
          nullable: true
          minimum: 0
          maximum: 86400
          description: Set exactly while the clock is paused. 0 is valid.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=86400' }
        updatedAt:
          type: string
          format: date-time
          description: Orders clock states. At most one minute in the future.
          x-oapi-codegen-extra-tags: { validate: 'required' }
        entryCount:
          type: integer
          nullable: true
          minimum: 0
          maximum: 100000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=100000' }
        remainingPlayerCount:
          type: integer
          nullable: true
          minimum: 0
          maximum: 100000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=100000' }
        totalChipCount:
          type: integer
          nullable: true
          minimum: 0
          maximum: 1000000000000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000000000' }
    CashNightInput:
      type: object
      required: [clubId, startsAt, games, status]
      properties:
        clubId:
          type: string
          format: uuid
          description: Cannot change.
          x-oapi-codegen-extra-tags: { validate: 'required' }
        startsAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: { validate: 'required' }
        endsAt:
          type: string
          format: date-time
          nullable: true
          description: Not before `startsAt`.
        games:
          type: array
          maxItems: 30
          items: { type: string, format: trimmed, minLength: 1, maxLength: 120 }
          x-go-type: scalar.TextList
          x-oapi-codegen-extra-tags: { validate: 'required,max=30,dive,required,max=120' }
        status:
          allOf: [{ $ref: './member.yaml#/components/schemas/CashNightStatus' }]
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }
        description:
          type: string
          format: trimmed
          nullable: true
          maxLength: 5000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=5000' }
    CashNight:
      type: object
      required: [id, clubId, startsAt, endsAt, games, status, description, attendeeCount]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time, nullable: true }
        games:
          type: array
          maxItems: 30
          items: { type: string, maxLength: 120 }
          x-go-type: scalar.TextList
        status: { $ref: './member.yaml#/components/schemas/CashNightStatus' }
        description: { type: string, nullable: true, maxLength: 5000 }
        attendeeCount: { type: integer }
    Attendance:
      type: object
      required: [profileId, displayName, nickname, createdAt]
      properties:
        profileId: { type: string, format: uuid }
        displayName: { type: string, nullable: true, maxLength: 40 }
        nickname: { type: string, nullable: true, maxLength: 40 }
        createdAt: { type: string, format: date-time }
    AttendancePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Attendance' } }
        nextCursor: { $ref: './member.yaml#/components/schemas/NextCursor' }

    ResultsInput:
      type: object
      required: [fieldSize, rows]
      properties:
        fieldSize:
          type: integer
          minimum: 1
          maximum: 100000
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=1,max=100000' }
        rows:
          type: array
          maxItems: 10000
          items: { $ref: '#/components/schemas/ResultRow' }
          x-oapi-codegen-extra-tags: { validate: 'required,max=10000,dive' }
    ResultRow:
      type: object
      required: [position]
      properties:
        profileId:
          type: string
          format: uuid
          nullable: true
          description: Null for a guest. A member appears at most once.
        position:
          type: integer
          minimum: 1
          maximum: 100000
          description: At most `fieldSize`. Ties are allowed.
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=1,max=100000' }
        points:
          type: number
          format: double
          nullable: true
          minimum: -1000000000
          maximum: 1000000000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=-1000000000,max=1000000000' }
    Results:
      type: object
      required: [tournamentId, fieldSize, rows]
      properties:
        tournamentId: { type: string, format: uuid }
        fieldSize: { type: integer }
        rows: { type: array, maxItems: 10000, items: { $ref: '#/components/schemas/ResultRow' } }
    RankingsInput:
      type: object
      required: [season, rows]
      properties:
        season:
          type: string
          format: trimmed
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags: { validate: 'required,max=40' }
        rows:
          type: array
          maxItems: 10000
          items: { $ref: '#/components/schemas/RankingRow' }
          x-oapi-codegen-extra-tags: { validate: 'required,max=10000,dive' }
    RankingRow:
      type: object
      required: [rank, points]
      properties:
        profileId:
          type: string
          format: uuid
          nullable: true
          description: Null for a guest. A member appears at most once.
        rank:
          type: integer
          minimum: 1
          maximum: 100000
          description: Ties are allowed.
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=1,max=100000' }
        points:
          type: number
          format: double
          minimum: -1000000000
          maximum: 1000000000
          x-go-type: '*float64'
          x-oapi-codegen-extra-tags: { validate: 'required,min=-1000000000,max=1000000000' }
    Rankings:
      type: object
      required: [clubId, season, rows]
      properties:
        clubId: { type: string, format: uuid }
        season: { type: string, maxLength: 40 }
        rows: { type: array, maxItems: 10000, items: { $ref: '#/components/schemas/RankingRow' } }

    NewsPostInput:
      type: object
      required: [clubId, title, body, publishedAt]
      properties:
        clubId:
          type: string
          format: uuid
          description: Cannot change.
          x-oapi-codegen-extra-tags: { validate: 'required' }
        title:
          type: string
          format: trimmed
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'required,max=200' }
        body:
          type: string
          format: trimmed
          minLength: 1
          maxLength: 20000
          description: Plain text.
          x-oapi-codegen-extra-tags: { validate: 'required,max=20000' }
        publishedAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: { validate: 'required' }
        imageFileId:
          type: string
          format: uuid
          nullable: true
          description: A file of the same club.
        poll:
          nullable: true
          description: Omitted or null, the stored poll stays.
          allOf: [{ $ref: '#/components/schemas/PollInput' }]
    PollInput:
      type: object
      required: [id, question, options]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: 'required' }
        question:
          type: string
          format: trimmed
          minLength: 1
          maxLength: 300
          x-oapi-codegen-extra-tags: { validate: 'required,max=300' }
        options:
          type: array
          minItems: 2
          maxItems: 20
          items: { type: string, format: trimmed, minLength: 1, maxLength: 200 }
          x-go-type: scalar.TextList
          x-oapi-codegen-extra-tags: { validate: 'required,min=2,max=20,dive,required,max=200' }
        closesAt:
          type: string
          format: date-time
          nullable: true
    NewsPost:
      type: object
      required: [id, clubId, title, body, publishedAt, imageFileId, poll]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        title: { type: string, maxLength: 200 }
        body: { type: string, maxLength: 20000 }
        publishedAt: { type: string, format: date-time }
        imageFileId: { type: string, format: uuid, nullable: true }
        poll: { nullable: true, allOf: [{ $ref: '#/components/schemas/Poll' }] }
    Poll:
      type: object
      required: [id, postId, question, options, closesAt, voteCounts]
      properties:
        id: { type: string, format: uuid }
        postId: { type: string, format: uuid }
        question: { type: string, maxLength: 300 }
        options:
          type: array
          maxItems: 20
          items: { type: string, maxLength: 200 }
          x-go-type: scalar.TextList
        closesAt: { type: string, format: date-time, nullable: true }
        voteCounts: { type: array, maxItems: 20, items: { type: integer } }

    Thread:
      type: object
      required: [id, clubId, profileId, displayName, nickname, reported, messagesMuted, unreadCount, lastMessage]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        profileId: { type: string, format: uuid }
        displayName: { type: string, nullable: true, maxLength: 40 }
        nickname: { type: string, nullable: true, maxLength: 40 }
        reported: { type: boolean }
        messagesMuted: { type: boolean }
        unreadCount: { type: integer, description: Member messages that the club has not read. }
        lastMessage: { nullable: true, allOf: [{ $ref: './member.yaml#/components/schemas/Message' }] }
    ThreadPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { $ref: './member.yaml#/components/schemas/NextCursor' }
    Report:
      type: object
      description: After account deletion, `threadId`, `profileId` and `text` are null.
      required: [id, clubId, threadId, profileId, reason, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        threadId: { type: string, format: uuid, nullable: true }
        profileId: { type: string, format: uuid, nullable: true }
        reason: { $ref: './member.yaml#/components/schemas/ReportReason' }
        text: { type: string, nullable: true, maxLength: 2000 }
        createdAt: { type: string, format: date-time }
    ReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { $ref: './member.yaml#/components/schemas/NextCursor' }
