openapi: 3.0.3
info:
  title: Kløver member API
  version: 1.0.0
  description: |
    The API of the Kløver app. The bearer is the session token from `POST /auth/google`.

    - An absent value is `null`. Unknown request fields are ignored. Indexes start at 0.
    - Timestamps are RFC 3339. Responses use UTC with millisecond precision.
    - String lengths count Unicode code points. A string of format `trimmed` is trimmed first.
    - Every refusal is a `Problem`. Club content is refused with `membership_paused` for a
      suspended member, and with `not_found` for anyone else without an active membership.
    - The WebSocket at `/live` sends one `SocketEvent` per text frame.
security:
  - sessionToken: []

paths:
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [session]
      summary: Exchange a Google ID token for a session, creating the profile on first use
      description: Refusals are `unauthorized`, `birth_date_required` and `under_age`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInInput' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [session]
      summary: Extend the session to 90 days from now
      responses:
        '200':
          description: A new token. The old one stays valid.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionToken' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [session]
      summary: Revoke the session, close its sockets and remove its device token
      responses:
        '204': { description: Signed out. }
        default: { $ref: '#/components/responses/Refusal' }

  /me:
    get:
      operationId: getMe
      tags: [profile]
      summary: Get the profile with its memberships, applications and preferences
      responses:
        '200':
          description: The signed-in member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: updateProfile
      tags: [profile]
      summary: Change the display name or the nickname
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileUpdate' } } }
      responses:
        '200':
          description: The updated profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteAccount
      tags: [profile]
      summary: Delete the account and anonymize its results
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Refusal' }
  /me/player-code:
    post:
      operationId: regeneratePlayerCode
      tags: [profile]
      summary: Replace the player code, invalidating the old one
      responses:
        '200':
          description: The profile with its new code.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/notification-preferences:
    put:
      operationId: putNotificationPreferences
      tags: [profile]
      summary: Set every notification preference
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/NotificationPreferencesInput' } }
      responses:
        '200':
          description: The stored preferences.
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationPreferences' } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/export:
    get:
      operationId: exportAccount
      tags: [profile]
      summary: Get everything that is stored about the member
      responses:
        '200':
          description: The member's data.
          content: { application/json: { schema: { $ref: '#/components/schemas/AccountExport' } } }
        default: { $ref: '#/components/responses/Refusal' }

  /clubs:
    get:
      operationId: listClubs
      tags: [clubs]
      summary: List the clubs that are listed on the map, by name
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /memberships/join:
    post:
      operationId: joinClub
      tags: [clubs]
      summary: Join a club by invitation code
      description: >-
        Joining again returns the membership. Refusals are `invalid_invite_code`,
        `membership_paused` and, after 5 wrong codes within 15 minutes, `too_many_attempts`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JoinInput' } } }
      responses:
        '200':
          description: The active membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Membership' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /memberships/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateMembership
      tags: [clubs]
      summary: Mute or unmute the club's messages, also while suspended
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MembershipUpdate' } } }
      responses:
        '200':
          description: The updated membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Membership' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: leaveClub
      tags: [clubs]
      summary: Leave the club, also while suspended
      responses:
        '204': { description: The member has left. }
        default: { $ref: '#/components/responses/Refusal' }
  /applications:
    post:
      operationId: createApplication
      tags: [clubs]
      summary: Apply to a listed club
      description: Refusals are `already_member`, `duplicate_application` and `membership_paused`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationInput' } } }
      responses:
        '200':
          description: The pending application.
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /applications/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    delete:
      operationId: withdrawApplication
      tags: [clubs]
      summary: Withdraw a pending application
      description: An approved or rejected application is refused with `application_decided`.
      responses:
        '204': { description: Withdrawn. }
        default: { $ref: '#/components/responses/Refusal' }

  /clubs/{id}/tournaments:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listTournaments
      tags: [schedule]
      summary: List a club's tournaments
      description: Upcoming items carry `levels` and `clock`. In past items both are null.
      parameters:
        - $ref: '#/components/parameters/PeriodFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TournamentPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /clubs/{id}/cash-nights:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listCashNights
      tags: [schedule]
      summary: List a club's cash nights
      parameters:
        - $ref: '#/components/parameters/PeriodFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/CashNightPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /tournaments/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getTournament
      tags: [schedule]
      summary: Get a tournament with its levels and clock
      responses:
        '200':
          description: The tournament.
          content: { application/json: { schema: { $ref: '#/components/schemas/TournamentDetail' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /tournaments/{id}/clock:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getClock
      tags: [schedule]
      summary: Get a tournament's clock
      description: The answer is `not_found` before the first clock state.
      responses:
        '200':
          description: The latest clock state.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClockState' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /cash-nights/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getCashNight
      tags: [schedule]
      summary: Get a cash night
      responses:
        '200':
          description: The cash night.
          content: { application/json: { schema: { $ref: '#/components/schemas/CashNight' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /attendance:
    put:
      operationId: putAttendance
      tags: [schedule]
      summary: Set whether the member plans to come
      description: >-
        Open while a tournament is scheduled or registering and starts in the future, and while a
        cash night is planned or ongoing. Otherwise a change is refused with `attendance_closed`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceInput' } } }
      responses:
        '200':
          description: The stored state.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceState' } } }
        default: { $ref: '#/components/responses/Refusal' }

  /clubs/{id}/news:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listNews
      tags: [news]
      summary: List a club's published posts, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsPostPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /polls/{id}/vote:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: putVote
      tags: [news]
      summary: Cast or change the member's vote
      description: After `closesAt` the vote is refused with `poll_closed`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VoteInput' } } }
      responses:
        '200':
          description: The poll with its counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/Poll' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /files/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getFile
      tags: [news]
      summary: Download an image
      description: Needs an active membership. The logo of a listed club needs only a session.
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control: { required: true, schema: { type: string, maxLength: 100 } }
          content: { image/*: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Refusal' }

  /threads:
    get:
      operationId: listThreads
      tags: [messages]
      summary: List the threads of the member's active memberships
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
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: sendMessage
      tags: [messages]
      summary: Send a message to the club
      description: >-
        A repeat of `id` by the same sender in the same thread returns the stored message. Refusals
        are `id_conflict` for any other reuse, and `thread_muted`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageInput' } } }
      responses:
        '200':
          description: The stored message.
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /threads/{id}/read:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: markThreadRead
      tags: [messages]
      summary: Mark the club's messages as read, up to and including one message
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReadInput' } } }
      responses:
        '204': { description: Marked. }
        default: { $ref: '#/components/responses/Refusal' }
  /reports:
    post:
      operationId: createReport
      tags: [messages]
      summary: Report a conversation, also while suspended
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '200':
          description: The stored report.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Refusal' }

  /clubs/{id}/results:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listResults
      tags: [results]
      summary: List the member's placements in a club, newest first
      description: Refused with `rankings_not_published` unless the club publishes rankings.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ResultPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /clubs/{id}/rankings:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listRankings
      tags: [results]
      summary: List a season's leaderboard, by rank
      description: Refused with `rankings_not_published` unless the club publishes rankings.
      parameters:
        - name: season
          in: query
          description: The default is the most recently published season.
          schema: { type: string, minLength: 1, maxLength: 40 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=40' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/RankingPage' } } }
        default: { $ref: '#/components/responses/Refusal' }

  /devices:
    post:
      operationId: registerDevice
      tags: [push]
      summary: Register the push token of the session's device
      description: A token belongs to one session at a time.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceInput' } } }
      responses:
        '204': { description: Registered. }
        default: { $ref: '#/components/responses/Refusal' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }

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
    PeriodFilter:
      name: period
      in: query
      schema: { $ref: '#/components/schemas/Period' }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

  responses:
    Refusal:
      description: A refusal or a failure. Status 429 comes with `Retry-After`, in seconds.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }

  schemas:
    Problem:
      type: object
      description: An RFC 9457 problem document.
      required: [title, status, code, detail, errors]
      properties:
        title: { type: string, maxLength: 100 }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string, maxLength: 1000, description: For developers. The app translates `code`. }
        errors:
          type: array
          nullable: true
          maxItems: 20
          description: Set when `code` is `validation_failed`.
          items: { $ref: '#/components/schemas/FieldError' }
          x-go-type-skip-optional-pointer: true
    ProblemCode:
      type: string
      enum:
        - malformed_request # 400
        - unauthorized # 401
        - membership_paused # 403
        - rankings_not_published # 403
        - not_found # 404
        - invalid_invite_code # 404
        - request_timeout # 408
        - already_member # 409
        - duplicate_application # 409
        - application_decided # 409
        - attendance_closed # 409
        - thread_muted # 409
        - poll_has_votes # 409
        - id_conflict # 409
        - poll_closed # 410
        - payload_too_large # 413
        - unsupported_media_type # 415
        - validation_failed # 422
        - under_age # 422
        - birth_date_required # 422
        - too_many_attempts # 429
        - rate_limited # 429
        - internal_error # 500
        - unavailable # 503
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, maxLength: 200, example: 'levels[2].durationSec' }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - out_of_range
        - contains_phone_number
        - missing_time_zone
        - in_future
        - immutable
        - duplicate
        - unknown_reference
    NextCursor:
      type: string
      nullable: true
      maxLength: 2000
      description: Null on the last page.

    SignInInput:
      type: object
      required: [idToken]
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
          x-oapi-codegen-extra-tags: { validate: 'required,max=8192' }
        birthDate:
          type: string
          format: date
          nullable: true
          description: Needed when the sign-in creates a profile, and ignored otherwise.
    SignInResult:
      type: object
      required: [token, profile]
      properties:
        token: { type: string, maxLength: 1000 }
        profile: { $ref: '#/components/schemas/Profile' }
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 1000 }

    Profile:
      type: object
      required: [id, displayName, nickname, birthDate, playerCode, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName:
          { type: string, nullable: true, maxLength: 40, description: Null until Profile setup. }
        nickname: { type: string, nullable: true, maxLength: 40 }
        birthDate: { type: string, format: date }
        playerCode: { type: string, minLength: 12, maxLength: 12 }
        createdAt: { type: string, format: date-time }
    ProfileUpdate:
      type: object
      description: An omitted field keeps its value.
      properties:
        displayName:
          type: string
          format: trimmed
          minLength: 2
          maxLength: 40
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=2,max=40' }
        nickname:
          type: string
          format: trimmed
          nullable: true
          maxLength: 40
          description: >-
            At least 2 characters, and no phone number, which is 8 or more digits with at most 3
            spaces, dots, hyphens, slashes or parentheses between neighbors. Null or an empty
            string removes the nickname.
          x-go-type: nullable.Nullable[scalar.Text]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: 'omitempty,min=2,max=40,no_phone_number' }
    Me:
      type: object
      required: [profile, memberships, applications, notificationPreferences]
      properties:
        profile: { $ref: '#/components/schemas/Profile' }
        memberships:
          type: array
          maxItems: 10000
          description: Active and suspended memberships, oldest first.
          items: { $ref: '#/components/schemas/Membership' }
        applications:
          type: array
          maxItems: 10000
          description: The latest application to each club, whatever its status, newest first.
          items: { $ref: '#/components/schemas/Application' }
        notificationPreferences: { $ref: '#/components/schemas/NotificationPreferences' }
    NotificationPreferences:
      type: object
      required: [schedule, live, news, messages]
      properties:
        schedule: { type: boolean }
        live: { type: boolean }
        news: { type: boolean }
        messages: { type: boolean }
    NotificationPreferencesInput:
      type: object
      required: [schedule, live, news, messages]
      properties:
        schedule: { type: boolean, x-go-type: '*bool', x-oapi-codegen-extra-tags: { validate: required } }
        live: { type: boolean, x-go-type: '*bool', x-oapi-codegen-extra-tags: { validate: required } }
        news: { type: boolean, x-go-type: '*bool', x-oapi-codegen-extra-tags: { validate: required } }
        messages: { type: boolean, x-go-type: '*bool', x-oapi-codegen-extra-tags: { validate: required } }

    Club:
      type: object
      required:
        [id, name, city, lat, lng, listedOnMap, publishesRankings, brandColor, logoUrl, address]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 120 }
        city: { type: string, maxLength: 120 }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        listedOnMap: { type: boolean }
        publishesRankings: { type: boolean }
        brandColor: { type: string, nullable: true, maxLength: 7, example: '#1B7F5C' }
        logoUrl: { type: string, nullable: true, maxLength: 43, description: 'Always `/files/{id}`.' }
        address:
          type: string
          nullable: true
          maxLength: 300
          description: Set only inside an active membership.
    ClubPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Club' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MembershipStatus: { type: string, enum: [active, suspended, left] }
    Membership:
      type: object
      required: [id, profileId, clubId, status, messagesMuted, joinedAt, threadId, club]
      properties:
        id: { type: string, format: uuid }
        profileId: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        messagesMuted: { type: boolean }
        joinedAt: { type: string, format: date-time }
        threadId: { type: string, format: uuid }
        club: { $ref: '#/components/schemas/Club' }
    JoinInput:
      type: object
      required: [code]
      properties:
        code:
          type: string
          format: code
          minLength: 8
          maxLength: 64
          description: 8 characters of A-Z and 0-9. Case, spaces and hyphens are ignored.
          example: AB12CD34
          x-oapi-codegen-extra-tags: { validate: 'required,len=8,alphanum' }
    MembershipUpdate:
      type: object
      required: [messagesMuted]
      properties:
        messagesMuted:
          { type: boolean, x-go-type: '*bool', x-oapi-codegen-extra-tags: { validate: required } }
    ApplicationStatus: { type: string, enum: [pending, approved, rejected, withdrawn] }
    Application:
      type: object
      required: [id, profileId, clubId, note, status, createdAt, decidedAt, club]
      properties:
        id: { type: string, format: uuid }
        profileId: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        note: { type: string, nullable: true, maxLength: 300 }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        createdAt: { type: string, format: date-time }
        decidedAt: { type: string, format: date-time, nullable: true }
        club: { $ref: '#/components/schemas/Club' }
    ApplicationInput:
      type: object
      required: [clubId]
      properties:
        clubId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        note:
          type: string
          format: trimmed
          nullable: true
          maxLength: 300
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=300' }

    Period:
      type: string
      enum: [upcoming, past]
      description: >-
        `upcoming`, the default, is ordered soonest first, and `past` newest first. Running, paused
        and ongoing events are upcoming. Finished and ended ones are past. Any other event becomes
        past 12 hours after its start.
    EventType: { type: string, enum: [tournament, cash] }
    TournamentStatus:
      { type: string, enum: [scheduled, registering, running, paused, finished, cancelled] }
    AnteType: { type: string, enum: [standard, bigBlind] }
    Tournament:
      type: object
      required:
        - id
        - clubId
        - title
        - startsAt
        - structureName
        - status
        - description
        - startingStack
        - lateRegistrationEndIndex
        - anteType
        - attendeeCount
        - isAttending
        - levels
        - clock
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        title: { type: string, maxLength: 200 }
        startsAt: { type: string, format: date-time }
        structureName: { type: string, maxLength: 120 }
        status: { $ref: '#/components/schemas/TournamentStatus' }
        description: { type: string, nullable: true, maxLength: 5000 }
        startingStack: { type: integer, nullable: true }
        lateRegistrationEndIndex:
          type: integer
          nullable: true
          description: Late registration closes when the level with this index ends.
        anteType: { nullable: true, allOf: [{ $ref: '#/components/schemas/AnteType' }] }
        attendeeCount: { type: integer }
        isAttending: { type: boolean }
        levels:
          type: array
          nullable: true
          maxItems: 200
          description: Null in a list of past tournaments.
          items: { $ref: '#/components/schemas/Level' }
          x-go-type-skip-optional-pointer: true
        clock:
          nullable: true
          description: Null before the first clock state, and in a list of past tournaments.
          allOf: [{ $ref: '#/components/schemas/ClockState' }]
    TournamentDetail:
      description: A tournament whose `levels` is never null.
      x-go-type: Tournament
      allOf:
        - $ref: '#/components/schemas/Tournament'
        - type: object
          required: [levels]
          properties:
            levels: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Level' } }
    TournamentPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Tournament' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, nullable: true, description: Set for the `past` period. }
    LevelKind: { type: string, enum: [level, break] }
    Level:
      type: object
      required: [id, tournamentId, index, kind, durationSec, smallBlind, bigBlind, ante, note]
      properties:
        id: { type: string, format: uuid }
        tournamentId: { type: string, format: uuid }
        index: { type: integer }
        kind: { $ref: '#/components/schemas/LevelKind' }
        durationSec: { type: integer }
        smallBlind: { type: integer, nullable: true }
        bigBlind: { type: integer, nullable: true }
        ante: { type: integer, nullable: true }
        note: { type: string, nullable: true, maxLength: 200 }
    ClockState:
      type: object
      required:
        - tournamentId
        - currentLevelIndex
        - levelStartedAt
        - pausedRemainingSec
        - updatedAt
        - entryCount
        - remainingPlayerCount
        - totalChipCount
      properties:
        tournamentId: { type: string, format: uuid }
        currentLevelIndex: { type: integer }
        levelStartedAt: { type: string, format: date-time }
        pausedRemainingSec:
          type: integer
          nullable: true
          description: The clock is paused exactly when this is not null. 0 is valid.
        updatedAt:
          type: string
          format: date-time
          description: Orders clock states. An older state is ignored.
        entryCount: { type: integer, nullable: true }
        remainingPlayerCount: { type: integer, nullable: true }
        totalChipCount: { type: integer, nullable: true }
    CashNightStatus: { type: string, enum: [planned, ongoing, ended, cancelled] }
    CashNight:
      type: object
      required:
        [id, clubId, startsAt, endsAt, games, status, description, attendeeCount, isAttending]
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
        status: { $ref: '#/components/schemas/CashNightStatus' }
        description: { type: string, nullable: true, maxLength: 5000 }
        attendeeCount: { type: integer }
        isAttending: { type: boolean }
    CashNightPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/CashNight' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, nullable: true, description: Set for the `past` period. }
    AttendanceInput:
      type: object
      required: [eventType, eventId, isAttending]
      properties:
        eventType:
          allOf: [{ $ref: '#/components/schemas/EventType' }]
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }
        eventId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        isAttending:
          { type: boolean, x-go-type: '*bool', x-oapi-codegen-extra-tags: { validate: required } }
    AttendanceState:
      type: object
      required: [isAttending, attendeeCount]
      properties:
        isAttending: { type: boolean }
        attendeeCount: { type: integer }

    NewsPost:
      type: object
      required: [id, clubId, title, body, imageUrl, publishedAt, poll]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        title: { type: string, maxLength: 200 }
        body: { type: string, maxLength: 20000, description: Plain text. }
        imageUrl: { type: string, nullable: true, maxLength: 43, description: 'Always `/files/{id}`.' }
        publishedAt: { type: string, format: date-time }
        poll: { nullable: true, allOf: [{ $ref: '#/components/schemas/Poll' }] }
    NewsPostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/NewsPost' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Poll:
      type: object
      required: [id, postId, question, options, closesAt, myOptionIndex, voteCounts]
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
        myOptionIndex: { type: integer, nullable: true }
        voteCounts:
          type: array
          nullable: true
          maxItems: 20
          description: One count per option. Null until the member has voted or the poll has closed.
          items: { type: integer }
          x-go-type-skip-optional-pointer: true
    VoteInput:
      type: object
      required: [optionIndex]
      properties:
        optionIndex:
          type: integer
          minimum: 0
          maximum: 19
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=19' }

    Thread:
      type: object
      required: [id, clubId, profileId, reported, unreadCount, lastMessage]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        profileId: { type: string, format: uuid }
        reported: { type: boolean }
        unreadCount: { type: integer, description: Club messages that the member has not read. }
        lastMessage: { nullable: true, allOf: [{ $ref: '#/components/schemas/Message' }] }
    ThreadPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MessageSender: { type: string, enum: [member, club] }
    Message:
      type: object
      required: [id, threadId, sender, body, sentAt, readAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        sender: { $ref: '#/components/schemas/MessageSender' }
        body: { type: string, maxLength: 2000 }
        sentAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time, nullable: true }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MessageInput:
      type: object
      required: [id, body]
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the sender, which makes a retry safe.
          x-oapi-codegen-extra-tags: { validate: required }
        body:
          type: string
          format: trimmed
          minLength: 1
          maxLength: 2000
          x-oapi-codegen-extra-tags: { validate: 'required,max=2000' }
    ReadInput:
      type: object
      required: [messageId]
      properties:
        messageId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
    ReportReason: { type: string, enum: [spam, harassment, other] }
    Report:
      type: object
      required: [id, threadId, profileId, reason, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        profileId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        text: { type: string, nullable: true, maxLength: 2000 }
        createdAt: { type: string, format: date-time }
    ReportInput:
      type: object
      required: [threadId, reason]
      properties:
        threadId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
        reason:
          allOf: [{ $ref: '#/components/schemas/ReportReason' }]
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }
        text:
          type: string
          format: trimmed
          nullable: true
          maxLength: 2000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' }

    Result:
      type: object
      required: [id, tournamentId, profileId, position, fieldSize, points, title, startsAt]
      properties:
        id: { type: string, format: uuid }
        tournamentId: { type: string, format: uuid }
        profileId: { type: string, format: uuid }
        position: { type: integer }
        fieldSize: { type: integer }
        points: { type: number, format: double, nullable: true }
        title: { type: string, maxLength: 200, description: The tournament's title. }
        startsAt: { type: string, format: date-time, description: The tournament's start. }
    ResultPage:
      type: object
      required: [items, nextCursor, totalCount, bestPosition]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Result' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer }
        bestPosition: { type: integer, nullable: true }
    RankingRow:
      type: object
      required: [clubId, season, index, rank, points, name, isMe]
      properties:
        clubId: { type: string, format: uuid }
        season: { type: string, maxLength: 40 }
        index: { type: integer, description: 'The row''s index in the leaderboard, unique despite ties.' }
        rank: { type: integer }
        points: { type: number, format: double }
        name:
          type: string
          nullable: true
          maxLength: 40
          description: The nickname, else the display name. Null for an anonymous player.
        isMe: { type: boolean }
    RankingPage:
      type: object
      required: [items, nextCursor, season, seasons, totalCount, myRow, nextRankRow]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/RankingRow' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        season:
          type: string
          nullable: true
          maxLength: 40
          description: Null until the club has published a season.
        seasons:
          type: array
          maxItems: 200
          description: Most recently published first.
          items: { type: string, maxLength: 40 }
        totalCount: { type: integer }
        myRow: { nullable: true, allOf: [{ $ref: '#/components/schemas/RankingRow' }] }
        nextRankRow:
          nullable: true
          description: The nearest row with a better rank than `myRow`, for the gap in points.
          allOf: [{ $ref: '#/components/schemas/RankingRow' }]

    DevicePlatform: { type: string, enum: [ios, android] }
    DeviceInput:
      type: object
      required: [token, platform, locale]
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          description: The raw APNs or FCM token, in printable ASCII.
          x-oapi-codegen-extra-tags: { validate: 'required,max=1024,printascii' }
        platform:
          allOf: [{ $ref: '#/components/schemas/DevicePlatform' }]
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }
        locale:
          type: string
          minLength: 2
          maxLength: 35
          description: A BCP 47 language tag.
          example: nb
          x-oapi-codegen-extra-tags: { validate: 'required,min=2,max=35,printascii' }

    AccountExport:
      type: object
      required:
        - exportedAt
        - profile
        - googleSubject
        - notificationPreferences
        - sessions
        - devices
        - failedJoinAttempts
        - memberships
        - applications
        - attendance
        - votes
        - messages
        - reports
        - results
        - rankings
      properties:
        exportedAt: { type: string, format: date-time }
        profile: { $ref: '#/components/schemas/Profile' }
        googleSubject: { type: string, maxLength: 255 }
        notificationPreferences: { $ref: '#/components/schemas/NotificationPreferences' }
        sessions:
          { type: array, maxItems: 1000000, items: { $ref: '#/components/schemas/ExportedSession' } }
        devices:
          { type: array, maxItems: 1000000, items: { $ref: '#/components/schemas/DeviceInput' } }
        failedJoinAttempts:
          { type: array, maxItems: 1000000, items: { type: string, format: date-time } }
        memberships:
          { type: array, maxItems: 1000000, items: { $ref: '#/components/schemas/ExportedMembership' } }
        applications:
          { type: array, maxItems: 1000000, items: { $ref: '#/components/schemas/Application' } }
        attendance:
          { type: array, maxItems: 1000000, items: { $ref: '#/components/schemas/ExportedAttendance' } }
        votes:
          { type: array, maxItems: 1000000, items: { $ref: '#/components/schemas/ExportedVote' } }
        messages: { type: array, maxItems: 1000000, items: { $ref: '#/components/schemas/Message' } }
        reports: { type: array, maxItems: 1000000, items: { $ref: '#/components/schemas/Report' } }
        results: { type: array, maxItems: 1000000, items: { $ref: '#/components/schemas/Result' } }
        rankings:
          { type: array, maxItems: 1000000, items: { $ref: '#/components/schemas/RankingRow' } }
    ExportedSession:
      type: object
      required: [createdAt, expiresAt]
      properties:
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    ExportedMembership:
      allOf:
        - $ref: '#/components/schemas/Membership'
        - type: object
          required: [suspendedAt, leftAt]
          properties:
            suspendedAt: { type: string, format: date-time, nullable: true }
            leftAt: { type: string, format: date-time, nullable: true }
    ExportedAttendance:
      type: object
      required: [eventType, eventId, createdAt]
      properties:
        eventType: { $ref: '#/components/schemas/EventType' }
        eventId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    ExportedVote:
      type: object
      required: [pollId, question, optionIndex, updatedAt]
      properties:
        pollId: { type: string, format: uuid }
        question: { type: string, maxLength: 300 }
        optionIndex: { type: integer }
        updatedAt: { type: string, format: date-time }

    SocketEvent:
      oneOf:
        - $ref: '#/components/schemas/ClockEvent'
        - $ref: '#/components/schemas/LevelsEvent'
        - $ref: '#/components/schemas/MessageEvent'
        - $ref: '#/components/schemas/InvalidateEvent'
        - $ref: '#/components/schemas/HeartbeatEvent'
      discriminator:
        propertyName: type
        mapping:
          clock: '#/components/schemas/ClockEvent'
          levels: '#/components/schemas/LevelsEvent'
          message: '#/components/schemas/MessageEvent'
          invalidate: '#/components/schemas/InvalidateEvent'
          heartbeat: '#/components/schemas/HeartbeatEvent'
    ClockEvent:
      type: object
      required: [type, data, serverTime]
      properties:
        type: { type: string, enum: [clock] }
        data: { $ref: '#/components/schemas/ClockState' }
        serverTime: { type: string, format: date-time }
    LevelsEvent:
      type: object
      required: [type, data, serverTime]
      properties:
        type: { type: string, enum: [levels] }
        data: { $ref: '#/components/schemas/TournamentLevels' }
        serverTime: { type: string, format: date-time }
    MessageEvent:
      type: object
      required: [type, data, serverTime]
      properties:
        type: { type: string, enum: [message] }
        data: { $ref: '#/components/schemas/Message' }
        serverTime: { type: string, format: date-time }
    InvalidateEvent:
      type: object
      required: [type, data, serverTime]
      properties:
        type: { type: string, enum: [invalidate] }
        data: { $ref: '#/components/schemas/Invalidation' }
        serverTime: { type: string, format: date-time }
    HeartbeatEvent:
      type: object
      description: Ends the opening events of a new socket, and then comes every 10 seconds.
      required: [type, data, serverTime]
      properties:
        type: { type: string, enum: [heartbeat] }
        data: { type: object, nullable: true, enum: [null] }
        serverTime: { type: string, format: date-time }
    TournamentLevels:
      type: object
      required: [tournamentId, levels]
      properties:
        tournamentId: { type: string, format: uuid }
        levels: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Level' } }
    Invalidation:
      type: object
      required: [clubId, resource]
      properties:
        clubId: { type: string, format: uuid }
        resource: { $ref: '#/components/schemas/Resource' }
    Resource:
      type: string
      enum: [schedule, news, results, threads, membership]
      description: '`membership` stands for `GET /me`: a membership, an application or the club changed.'
