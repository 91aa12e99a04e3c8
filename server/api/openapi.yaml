openapi: 3.0.3
info:
  title: Thikana API
  version: 1.0.0
  description: >-
    Amounts are whole rupees. Text limits count Unicode code points. Photo URLs are relative to the
    server's address. A resource that belongs to another user is a 404. Operations tagged `stream`
    carry binary data or a socket, and their handlers are mounted outside the generated server. An
    optional query parameter with an empty value is absent. Times are UTC.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Report whether the database answers
      security: []
      responses:
        '200':
          description: The database answered
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /auth/request-code:
    post:
      operationId: requestCode
      tags: [account]
      summary: E-mail a sign-in code
      description: >-
        Answers alike for every well-formed address. A second request within 60 seconds is a 429.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifyCode
      tags: [account]
      summary: Exchange a sign-in code for a token
      description: >-
        A wrong, used or expired code is a 400. A deleted or suspended account is a 403.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: A new session
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [account]
      summary: Revoke the current session
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getCurrentUser
      tags: [account]
      summary: Read the current user
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      tags: [account]
      summary: Update the fields that are present
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /me/delete-request:
    post:
      operationId: requestAccountDeletion
      tags: [account]
      summary: Delete the account
      description: >-
        Removes the listings, revokes the sessions and closes the sockets at once. The purge runs after 28
        days.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /me/listings:
    get:
      operationId: listOwnedListings
      tags: [listings]
      summary: List the current user's listings, most recently updated first
      parameters:
        - name: status
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ListingStatus' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnedListingPage' }
        default: { $ref: '#/components/responses/Error' }

  /me/badges:
    get:
      operationId: getBadges
      tags: [conversations]
      summary: Count unread messages and new leads
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Badges' }
        default: { $ref: '#/components/responses/Error' }

  /listings:
    get:
      operationId: searchListings
      tags: [search]
      summary: Find the newest 200 active listings in an area
      security: []
      parameters:
        - $ref: '#/components/parameters/BoundingBox'
        - $ref: '#/components/parameters/Filters'
      responses:
        '200':
          description: The matches, newest first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResult' }
        default: { $ref: '#/components/responses/Error' }

  /listings/count:
    get:
      operationId: countListings
      tags: [search]
      summary: Count the matches, up to 1,000
      security: []
      parameters:
        - $ref: '#/components/parameters/BoundingBox'
        - $ref: '#/components/parameters/Filters'
      responses:
        '200':
          description: The count
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingCount' }
        default: { $ref: '#/components/responses/Error' }

  /listings/histogram:
    get:
      operationId: getRentHistogram
      tags: [search]
      summary: Summarise the rents of the newest 2,000 matches
      description: >-
        Ignores `minRent` and `maxRent`.
      security: []
      parameters:
        - $ref: '#/components/parameters/BoundingBox'
        - $ref: '#/components/parameters/Filters'
      responses:
        '200':
          description: The histogram
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RentHistogram' }
        default: { $ref: '#/components/responses/Error' }

  /listings/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getListing
      tags: [listings]
      summary: Read a listing
      description: >-
        Only its owner can read a listing that is not active. Others get a 404.
      security: [{}, { bearerAuth: [] }]
      responses:
        '200':
          description: The listing
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveListing
      tags: [listings]
      summary: Create a draft, or replace the fields of a listing
      description: >-
        A draft may be incomplete. A published listing must pass the publish rules. A stale or missing
        `version` is a 409 with code `version_conflict`, unless the body equals the stored listing, so a
        retry is safe.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingInput' }
      responses:
        '200':
          description: The listing
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteListing
      tags: [listings]
      summary: Remove a listing permanently
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /listings/{id}/publish:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: publishListing
      tags: [listings]
      summary: Make a draft active for 30 days
      description: >-
        Returns every violated rule in `fieldErrors`. As with pause, resume and renew, a listing that
        already has the target status is returned unchanged, and any other transition is a 409.
      responses:
        '200':
          description: The listing
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }

  /listings/{id}/pause:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: pauseListing
      tags: [listings]
      summary: Hide an active listing and keep its remaining time
      responses:
        '200':
          description: The listing
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }

  /listings/{id}/resume:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: resumeListing
      tags: [listings]
      summary: Make a paused listing active for its remaining time
      responses:
        '200':
          description: The listing
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }

  /listings/{id}/renew:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: renewListing
      tags: [listings]
      summary: Make an expired listing active for 30 days
      responses:
        '200':
          description: The listing
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }

  /listings/{id}/phone:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getListingPhone
      tags: [listings]
      summary: Reveal the owner's phone number
      description: >-
        Rate-limited. Refused when `showPhone` is false or the listing is not active.
      security: []
      responses:
        '200':
          description: The number
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingPhone' }
        default: { $ref: '#/components/responses/Error' }

  /listings/{id}/stats:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getListingStats
      tags: [statistics]
      summary: Read the counters of the current user's listing
      responses:
        '200':
          description: The counters
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingStats' }
        default: { $ref: '#/components/responses/Error' }

  /events:
    post:
      operationId: recordEvent
      tags: [statistics]
      summary: Record a view or a contact attempt
      description: >-
        Idempotent on `id`.
      security: [{}, { bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactEvent' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /compare:
    get:
      operationId: compareLocalities
      tags: [search]
      summary: Compare rents in a locality and the nearest four
      security: []
      parameters:
        - name: locality
          in: query
          required: true
          description: A locality id, or a name for place search
          schema: { type: string, minLength: 1, maxLength: 120 }
        - name: type
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PropertyType' }
        - name: bedrooms
          in: query
          description: 4 means 4 to 10. Ignored for pg and shared_room
          schema: { type: integer, minimum: 1, maximum: 10 }
        - name: isRoomKitchen
          in: query
          schema: { type: boolean }
        - name: sharingCount
          in: query
          description: 4 means 4 to 10. Only for pg and shared_room
          schema: { type: integer, minimum: 1, maximum: 10 }
      responses:
        '200':
          description: The current locality first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocalityComparison' }
        default: { $ref: '#/components/responses/Error' }

  /places:
    get:
      operationId: searchPlaces
      tags: [places]
      summary: Find cities, localities and landmarks by name or PIN code
      security: []
      parameters:
        - name: query
          in: query
          required: true
          schema: { type: string, maxLength: 120 }
        - name: lat
          in: query
          description: With lng, prefers nearby places
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: Best first, and empty on a miss
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Error' }

  /places/reverse:
    get:
      operationId: findNearestLocalities
      tags: [places]
      summary: Find the localities that a listing at a point can belong to
      security: []
      parameters:
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: Best first, and empty with no locality within 50 km
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Error' }

  /photos:
    post:
      operationId: uploadPhoto
      tags: [stream]
      summary: Upload a JPEG, PNG or WebP photo of at most 10 MB
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo: { type: string, format: binary }
      responses:
        '201':
          description: The stored photo
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Error' }

  /photos/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getPhoto
      tags: [stream]
      summary: Read a photo, at most 1600 px on its long edge
      security: []
      responses:
        '200':
          description: A JPEG image
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /photos/{id}/card:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getCardPhoto
      tags: [stream]
      summary: Read the card-sized copy of a photo
      security: []
      responses:
        '200':
          description: A JPEG image
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /tiles/{z}/{x}/{y}:
    get:
      operationId: getTile
      tags: [stream]
      summary: Read a 512 px XYZ map tile
      description: >-
        A tile outside the range is a 404.
      security: []
      parameters:
        - { name: z, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 18 } }
        - { name: x, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 262143 } }
        - { name: y, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 262143 } }
      responses:
        '200':
          description: A JPEG image
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /favourites:
    get:
      operationId: listFavourites
      tags: [favourites]
      summary: List favourites, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FavouritePage' }
        default: { $ref: '#/components/responses/Error' }

  /favourites/ids:
    get:
      operationId: listFavouriteIds
      tags: [favourites]
      summary: List the id of every favourite listing
      responses:
        '200':
          description: The ids
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FavouriteIds' }
        default: { $ref: '#/components/responses/Error' }

  /favourites/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: addFavourite
      tags: [favourites]
      summary: Add an active listing to the favourites
      description: >-
        Idempotent. A user has at most 1,000 favourites.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeFavourite
      tags: [favourites]
      summary: Remove a listing from the favourites
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /searches:
    get:
      operationId: listSavedSearches
      tags: [searches]
      summary: List saved searches, newest first
      responses:
        '200':
          description: All of them
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedSearchList' }
        default: { $ref: '#/components/responses/Error' }

  /searches/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: saveSearch
      tags: [searches]
      summary: Create or replace a saved search
      description: >-
        The 21st search is a 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedSearchInput' }
      responses:
        '200':
          description: The search
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedSearch' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSavedSearch
      tags: [searches]
      summary: Turn alerts on or off
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedSearchUpdate' }
      responses:
        '200':
          description: The search
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedSearch' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSavedSearch
      tags: [searches]
      summary: Delete a saved search
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /conversations:
    get:
      operationId: listConversations
      tags: [conversations]
      summary: List conversations, latest message first
      parameters:
        - name: listingId
          in: query
          description: Only conversations about this listing
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: startConversation
      tags: [conversations]
      summary: Start or continue the thread with the owner of a listing
      description: >-
        Idempotent on `message.id`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConversationInput' }
      responses:
        '200':
          description: The conversation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }

  /conversations/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getConversation
      tags: [conversations]
      summary: Read a conversation
      responses:
        '200':
          description: The conversation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateLeadStatus
      tags: [conversations]
      summary: Set the lead status, as the owner
      description: The renter gets a 403.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeadUpdate' }
      responses:
        '200':
          description: The conversation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }

  /conversations/{id}/messages:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMessages
      tags: [conversations]
      summary: List up to 50 messages in ascending sequence
      description: Giving both `before` and `after` is a 400.
      parameters:
        - name: before
          in: query
          description: The latest messages below this sequence
          schema: { $ref: '#/components/schemas/Sequence' }
        - name: after
          in: query
          description: The earliest messages above this sequence
          schema: { $ref: '#/components/schemas/Sequence' }
      responses:
        '200':
          description: The latest messages, unless before or after is given
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendMessage
      tags: [conversations]
      summary: Send a message
      description: >-
        Idempotent on `id`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '200':
          description: The stored message
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }

  /conversations/{id}/read:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: markConversationRead
      tags: [conversations]
      summary: Mark messages read up to a sequence
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadPosition' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /conversations/{id}/block:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: blockCounterpart
      tags: [conversations]
      summary: Block the other participant, in every thread and both ways
      responses:
        '200':
          description: The conversation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockCounterpart
      tags: [conversations]
      summary: Lift the block
      responses:
        '200':
          description: The conversation
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Error' }

  /leads:
    get:
      operationId: listLeads
      tags: [conversations]
      summary: List leads on the current user's listings, newest first
      parameters:
        - name: listingId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeadPage' }
        default: { $ref: '#/components/responses/Error' }

  /leads/listings:
    get:
      operationId: listLeadListings
      tags: [conversations]
      summary: List the listings that have leads, latest lead first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeadListingPage' }
        default: { $ref: '#/components/responses/Error' }

  /devices:
    post:
      operationId: registerDevice
      tags: [notifications]
      summary: Register a device for notifications
      description: Lasts until the session ends. A user keeps their latest 10.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the oldest 50 unacknowledged notifications
      responses:
        '200':
          description: Oldest first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Error' }

  /notifications/acknowledge:
    post:
      operationId: acknowledgeNotifications
      tags: [notifications]
      summary: Mark notifications as shown
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationAcknowledgement' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /reports:
    post:
      operationId: reportListing
      tags: [moderation]
      summary: Report a listing to the operator
      description: >-
        Idempotent on `id`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /socket:
    get:
      operationId: openSocket
      tags: [stream]
      summary: Open the WebSocket of live events
      description: >-
        The client's first frame is `{"token": "…"}`, which keeps the token out of URLs. Every later frame
        is a `SocketEvent` from the server. Close code 4401 means that the session is not valid.
      security: []
      responses:
        '101': { description: Switching protocols }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page
      schema: { type: string, maxLength: 200 }
    BoundingBox:
      name: bbox
      in: query
      required: true
      style: form
      explode: false
      schema: { $ref: '#/components/schemas/BoundingBox' }
    Filters:
      name: filters
      in: query
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SearchFilters' }

  responses:
    Error:
      description: A refusal or a failure. A 429 carries `Retry-After`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    Id: { type: string, format: uuid }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Sequence: { type: integer, minimum: 0, maximum: 2147483647 }
    DraftInteger:
      description: Its real range is a publish rule
      type: integer
      minimum: -2147483648
      maximum: 2147483647
    BoundingBox:
      description: south, west, north, east
      type: array
      minItems: 4
      maxItems: 4
      items: { type: number, format: double, minimum: -180, maximum: 180 }
    PropertyType: { type: string, enum: [flat, house, villa, pg, shared_room] }
    Furnishing: { type: string, enum: [unfurnished, semi, full] }
    Facing: { type: string, enum: ['N', NE, E, SE, S, SW, W, NW] }
    Parking: { type: string, enum: [none, two_wheeler, car] }
    OccupantGender: { type: string, enum: [women, men, any] }
    ListingStatus: { type: string, enum: [draft, active, paused, expired, removed] }
    LeadStatus: { type: string, enum: [new, contacted, closed] }
    EventKind: { type: string, enum: [view, call, message, navigate] }
    ReportReason: { type: string, enum: [fake, already_rented, wrong_info, abusive] }
    PlaceKind: { type: string, enum: [city, locality, landmark] }

    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: Fit to show to the user }
        fieldErrors:
          type: object
          additionalProperties: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 40 }
    SignInResult:
      type: object
      required: [token, user, isNew]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        isNew: { type: boolean }
    User:
      type: object
      required: [id, email, displayName, phone, createdAt, notificationSettings]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string, nullable: true }
        phone: { type: string, nullable: true, description: E.164 }
        createdAt: { type: string, format: date-time }
        notificationSettings: { $ref: '#/components/schemas/NotificationSettings' }
    UserUpdate:
      type: object
      properties:
        displayName: { type: string, maxLength: 200, description: 2 to 40 characters once trimmed }
        phone:
          description: As typed. Null or blank clears it
          type: string
          nullable: true
          maxLength: 60
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
        notificationSettings: { $ref: '#/components/schemas/NotificationSettings' }
    NotificationSettings:
      description: A response holds every setting, and an update holds those that change
      type: object
      properties:
        searchAlerts: { type: boolean }
        messages: { type: boolean }
        messageEmails: { type: boolean }
        listingExpiry: { type: boolean }

    ListingInput:
      description: An absent field is null
      type: object
      properties:
        version: { type: integer, nullable: true, minimum: 0, maximum: 2147483647 }
        type: { nullable: true, allOf: [{ $ref: '#/components/schemas/PropertyType' }] }
        bedrooms: { nullable: true, allOf: [{ $ref: '#/components/schemas/DraftInteger' }] }
        isRoomKitchen: { type: boolean, nullable: true }
        furnishing: { nullable: true, allOf: [{ $ref: '#/components/schemas/Furnishing' }] }
        facing: { nullable: true, allOf: [{ $ref: '#/components/schemas/Facing' }] }
        parking: { nullable: true, allOf: [{ $ref: '#/components/schemas/Parking' }] }
        description: { type: string, nullable: true, maxLength: 1000 }
        occupantGender: { nullable: true, allOf: [{ $ref: '#/components/schemas/OccupantGender' }] }
        sharingCount: { nullable: true, allOf: [{ $ref: '#/components/schemas/DraftInteger' }] }
        mealsIncluded: { type: boolean, nullable: true }
        areaSquareFeet: { nullable: true, allOf: [{ $ref: '#/components/schemas/DraftInteger' }] }
        bathroomCount: { nullable: true, allOf: [{ $ref: '#/components/schemas/DraftInteger' }] }
        buildingName: { type: string, nullable: true, maxLength: 80 }
        bachelorsAllowed: { type: boolean, nullable: true }
        petsAllowed: { type: boolean, nullable: true }
        lat: { nullable: true, allOf: [{ $ref: '#/components/schemas/Latitude' }] }
        lng: { nullable: true, allOf: [{ $ref: '#/components/schemas/Longitude' }] }
        localityId:
          description: One of the results of /places/reverse. Otherwise the first of them is used
          type: string
          nullable: true
          maxLength: 120
        rent: { nullable: true, allOf: [{ $ref: '#/components/schemas/DraftInteger' }] }
        deposit: { nullable: true, allOf: [{ $ref: '#/components/schemas/DraftInteger' }] }
        maintenance: { nullable: true, allOf: [{ $ref: '#/components/schemas/DraftInteger' }] }
        availableFrom: { type: string, format: date, nullable: true }
        photoIds:
          description: The first is the cover
          type: array
          nullable: true
          maxItems: 10
          uniqueItems: true
          items: { $ref: '#/components/schemas/Id' }
        contactPhone: { type: string, nullable: true, maxLength: 60, description: As typed }
        showPhone: { type: boolean, nullable: true, description: Null is true }
    Listing:
      type: object
      required:
        [
          id, ownerId, ownerName, status, type, bedrooms, isRoomKitchen, furnishing, facing, parking, description,
          occupantGender, sharingCount, mealsIncluded, areaSquareFeet, bathroomCount, buildingName, bachelorsAllowed,
          petsAllowed, lat, lng, geohash, localityId, localityName, city, rent, deposit, maintenance, availableFrom,
          photos, photoIds, coverPhotoUrl, showPhone, publishedAt, expiresAt, updatedAt, version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        ownerName: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/ListingStatus' }
        type: { nullable: true, allOf: [{ $ref: '#/components/schemas/PropertyType' }] }
        bedrooms: { type: integer, nullable: true }
        isRoomKitchen: { type: boolean }
        furnishing: { nullable: true, allOf: [{ $ref: '#/components/schemas/Furnishing' }] }
        facing: { nullable: true, allOf: [{ $ref: '#/components/schemas/Facing' }] }
        parking: { nullable: true, allOf: [{ $ref: '#/components/schemas/Parking' }] }
        description: { type: string }
        occupantGender: { nullable: true, allOf: [{ $ref: '#/components/schemas/OccupantGender' }] }
        sharingCount: { type: integer, nullable: true }
        mealsIncluded: { type: boolean, nullable: true }
        areaSquareFeet: { type: integer, nullable: true }
        bathroomCount: { type: integer, nullable: true }
        buildingName: { type: string, nullable: true }
        bachelorsAllowed: { type: boolean, nullable: true }
        petsAllowed: { type: boolean, nullable: true }
        lat: { nullable: true, allOf: [{ $ref: '#/components/schemas/Latitude' }] }
        lng: { nullable: true, allOf: [{ $ref: '#/components/schemas/Longitude' }] }
        geohash: { type: string, nullable: true }
        localityId: { type: string, nullable: true }
        localityName: { type: string, nullable: true }
        city: { type: string, nullable: true }
        rent: { type: integer, nullable: true, description: Per bed for pg and shared_room }
        deposit: { type: integer, nullable: true }
        maintenance: { type: integer }
        availableFrom: { type: string, format: date, nullable: true }
        photos:
          type: array
          items: { type: string }
        photoIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
        coverPhotoUrl: { type: string, nullable: true, description: The card-sized copy of the first photo }
        showPhone: { type: boolean }
        publishedAt: { type: string, format: date-time, nullable: true }
        expiresAt: { type: string, format: date-time, nullable: true, description: Null for a draft and while paused }
        updatedAt: { type: string, format: date-time }
        version: { type: integer, description: Incremented by an edit and by Publish }
        contactPhone: { type: string, description: Only for the owner }
        remainingSeconds: { type: integer, description: 'Only for the owner, while active or paused' }
        similarMedianRent:
          description: The median of at least 3 other similar homes in the locality. Only from GET /listings/{id}
          type: integer
    ListingSummary:
      description: What a pin and a card show. A field with no value is absent
      type: object
      required: [id, type, furnishing, rent, deposit, availableFrom, lat, lng, localityName, city, publishedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/PropertyType' }
        bedrooms: { type: integer }
        isRoomKitchen: { type: boolean }
        furnishing: { $ref: '#/components/schemas/Furnishing' }
        occupantGender: { $ref: '#/components/schemas/OccupantGender' }
        sharingCount: { type: integer }
        mealsIncluded: { type: boolean }
        areaSquareFeet: { type: integer }
        bachelorsAllowed: { type: boolean }
        petsAllowed: { type: boolean }
        rent: { type: integer }
        deposit: { type: integer }
        availableFrom: { type: string, format: date }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        localityName: { type: string }
        city: { type: string }
        coverPhotoUrl: { type: string }
        publishedAt: { type: string, format: date-time }
    ListingPhone:
      type: object
      required: [phone]
      properties:
        phone: { type: string }
    OwnedListing:
      type: object
      required: [listing, stats]
      properties:
        listing: { $ref: '#/components/schemas/Listing' }
        stats: { $ref: '#/components/schemas/Counters' }
    OwnedListingPage:
      type: object
      required: [listings, counts]
      properties:
        listings:
          type: array
          items: { $ref: '#/components/schemas/OwnedListing' }
        counts: { $ref: '#/components/schemas/StatusCounts' }
        nextCursor: { type: string }
    StatusCounts:
      type: object
      required: [active, paused, draft, expired]
      properties:
        active: { type: integer }
        paused: { type: integer }
        draft: { type: integer }
        expired: { type: integer }
    Photo:
      type: object
      required: [id, url]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        url: { type: string }

    SearchFilters:
      description: >-
        `bedrooms`, `isRoomKitchen`, `minAreaSquareFeet` and `minBathroomCount` describe whole homes: pg and
        shared_room pass them only when listed in `types`. `occupantGender`, `sharingCounts` and `mealsIncluded`
        describe pg and shared_room: whole homes pass them only when listed in `types`. An empty array and
        `false` filter nothing.
      type: object
      additionalProperties: false
      properties:
        minRent: { type: integer, minimum: 0, maximum: 1000000 }
        maxRent: { type: integer, minimum: 0, maximum: 1000000 }
        types:
          type: array
          maxItems: 5
          items: { $ref: '#/components/schemas/PropertyType' }
        bedrooms:
          description: 4 means 4 to 10, and 1 leaves out 1 RK
          type: array
          maxItems: 4
          items: { type: integer, minimum: 1, maximum: 4 }
        isRoomKitchen: { type: boolean, description: Adds 1 RK to the `bedrooms` choices }
        furnishings:
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/Furnishing' }
        facing: { $ref: '#/components/schemas/Facing' }
        parking: { $ref: '#/components/schemas/Parking' }
        availableBy: { type: string, format: date }
        occupantGender: { $ref: '#/components/schemas/OccupantGender' }
        sharingCounts:
          description: 4 means 4 to 10
          type: array
          maxItems: 4
          items: { type: integer, minimum: 1, maximum: 4 }
        mealsIncluded: { type: boolean }
        minAreaSquareFeet: { type: integer, minimum: 0, maximum: 100000 }
        minBathroomCount: { type: integer, minimum: 0, maximum: 10 }
        bachelorsAllowed: { type: boolean }
        petsAllowed: { type: boolean }
    SearchResult:
      type: object
      required: [listings, hasMore]
      properties:
        listings:
          type: array
          items: { $ref: '#/components/schemas/ListingSummary' }
        hasMore: { type: boolean }
    ListingCount:
      type: object
      required: [count, hasMore]
      properties:
        count: { type: integer }
        hasMore: { type: boolean }
    RentHistogram:
      type: object
      required: [buckets, medianRent]
      properties:
        buckets:
          description: Always the same contiguous ranges from 0 to 1,000,000, narrower at low rents
          type: array
          items: { $ref: '#/components/schemas/RentBucket' }
        medianRent: { type: integer, nullable: true, description: Null below 3 matches }
    RentBucket:
      type: object
      required: [minRent, maxRent, count]
      properties:
        minRent: { type: integer }
        maxRent: { type: integer, description: 'Exclusive, except in the last bucket' }
        count: { type: integer }
    LocalityComparison:
      type: object
      required: [localities]
      properties:
        localities:
          type: array
          items: { $ref: '#/components/schemas/LocalityRents' }
    LocalityRents:
      type: object
      required: [id, name, city, lat, lng, distanceMeters, medianRent, listingCount, minRent, maxRent]
      properties:
        id: { type: string }
        name: { type: string }
        city: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        distanceMeters: { type: integer }
        medianRent: { type: integer, nullable: true, description: Null below 3 listings }
        listingCount: { type: integer }
        minRent: { type: integer, nullable: true }
        maxRent: { type: integer, nullable: true }
    Place:
      type: object
      required: [id, name, city, lat, lng, kind]
      properties:
        id: { type: string }
        name: { type: string }
        city: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        kind: { $ref: '#/components/schemas/PlaceKind' }
    PlaceList:
      type: object
      required: [places]
      properties:
        places:
          type: array
          items: { $ref: '#/components/schemas/Place' }

    ContactEvent:
      type: object
      required: [id, listingId, kind]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        listingId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/EventKind' }
        installationId:
          description: Required without a token
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Id' }]
    Counters:
      type: object
      required: [views, saves, contactAttempts, leads]
      properties:
        views: { type: integer }
        saves: { type: integer }
        contactAttempts: { type: integer }
        leads: { type: integer }
    DailyCounters:
      type: object
      required: [views, saves, contacts, leads]
      properties:
        views: { type: integer }
        saves: { type: integer }
        contacts: { type: integer }
        leads: { type: integer }
    ListingStats:
      description: The top-level counters cover all time
      type: object
      required: [listingId, views, saves, contactAttempts, leads, last7Days, last30Days, daily]
      properties:
        listingId: { $ref: '#/components/schemas/Id' }
        views: { type: integer }
        saves: { type: integer }
        contactAttempts: { type: integer }
        leads: { type: integer }
        last7Days: { $ref: '#/components/schemas/Counters' }
        last30Days: { $ref: '#/components/schemas/Counters' }
        daily:
          description: >-
            By Asia/Kolkata date, zero-filled up to today, from the first activity or 29 days ago,
            whichever is earlier
          type: object
          additionalProperties: { $ref: '#/components/schemas/DailyCounters' }

    Favourite:
      type: object
      required: [listing, isAvailable, createdAt]
      properties:
        listing: { $ref: '#/components/schemas/ListingSummary' }
        isAvailable: { type: boolean }
        details:
          description: Only while available, for offline use
          allOf: [{ $ref: '#/components/schemas/Listing' }]
        createdAt: { type: string, format: date-time }
    FavouritePage:
      type: object
      required: [favourites]
      properties:
        favourites:
          type: array
          items: { $ref: '#/components/schemas/Favourite' }
        nextCursor: { type: string }
    FavouriteIds:
      type: object
      required: [listingIds]
      properties:
        listingIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }

    SavedSearchInput:
      type: object
      required: [name, bbox, filters, alertsOn]
      properties:
        name: { type: string, minLength: 1, maxLength: 40 }
        bbox: { $ref: '#/components/schemas/BoundingBox' }
        filters: { $ref: '#/components/schemas/SearchFilters' }
        alertsOn: { type: boolean }
    SavedSearchUpdate:
      type: object
      required: [alertsOn]
      properties:
        alertsOn: { type: boolean }
    SavedSearch:
      type: object
      required: [id, name, bbox, filters, alertsOn, lastAlertedAt, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        bbox: { $ref: '#/components/schemas/BoundingBox' }
        filters: { $ref: '#/components/schemas/SearchFilters' }
        alertsOn: { type: boolean }
        lastAlertedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    SavedSearchList:
      type: object
      required: [searches]
      properties:
        searches:
          type: array
          items: { $ref: '#/components/schemas/SavedSearch' }

    MessageInput:
      type: object
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        text: { type: string, minLength: 1, maxLength: 1000 }
    Message:
      type: object
      required: [id, conversationId, senderId, text, sentAt, sequence]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        conversationId: { $ref: '#/components/schemas/Id' }
        senderId: { $ref: '#/components/schemas/Id' }
        text: { type: string }
        sentAt: { type: string, format: date-time }
        sequence: { $ref: '#/components/schemas/Sequence' }
    MessagePage:
      type: object
      required: [messages, hasMore]
      properties:
        messages:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        hasMore: { type: boolean, description: More exist in the direction of the request }
    ReadPosition:
      type: object
      required: [sequence]
      properties:
        sequence: { $ref: '#/components/schemas/Sequence' }
    ConversationInput:
      type: object
      required: [listingId, message]
      properties:
        listingId: { $ref: '#/components/schemas/Id' }
        message: { $ref: '#/components/schemas/MessageInput' }
    ConversationState:
      description: Only an open conversation takes messages. `unavailable` covers a block by the other participant
      type: string
      enum: [open, blocked_by_me, unavailable, counterpart_deleted]
    Conversation:
      description: A purged account leaves its id, its listing and its messages null
      type: object
      required:
        [
          id, listingId, renterId, ownerId, listing, isListingAvailable, counterpartName, state, lastMessage,
          lastMessageAt, unreadCount,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        listingId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        renterId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        ownerId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        listing: { nullable: true, allOf: [{ $ref: '#/components/schemas/ListingSummary' }] }
        isListingAvailable: { type: boolean }
        counterpartName: { type: string }
        state: { $ref: '#/components/schemas/ConversationState' }
        leadStatus:
          description: Only for the owner
          allOf: [{ $ref: '#/components/schemas/LeadStatus' }]
        lastMessage: { nullable: true, allOf: [{ $ref: '#/components/schemas/Message' }] }
        lastMessageAt: { type: string, format: date-time }
        unreadCount: { type: integer }
    ConversationPage:
      type: object
      required: [conversations]
      properties:
        conversations:
          type: array
          items: { $ref: '#/components/schemas/Conversation' }
        nextCursor: { type: string }
    LeadUpdate:
      type: object
      required: [leadStatus]
      properties:
        leadStatus: { $ref: '#/components/schemas/LeadStatus' }
    Lead:
      type: object
      required: [conversationId, listing, renterName, firstMessage, status, createdAt]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        listing: { $ref: '#/components/schemas/ListingSummary' }
        renterName: { type: string }
        firstMessage: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/LeadStatus' }
        createdAt: { type: string, format: date-time }
    LeadPage:
      type: object
      required: [leads]
      properties:
        leads:
          type: array
          items: { $ref: '#/components/schemas/Lead' }
        nextCursor: { type: string }
    LeadListing:
      type: object
      required: [listing, leadCount, newLeadCount]
      properties:
        listing: { $ref: '#/components/schemas/ListingSummary' }
        leadCount: { type: integer }
        newLeadCount: { type: integer }
    LeadListingPage:
      type: object
      required: [listings]
      properties:
        listings:
          type: array
          items: { $ref: '#/components/schemas/LeadListing' }
        nextCursor: { type: string }
    Badges:
      type: object
      required: [unreadMessageCount, newLeadCount]
      properties:
        unreadMessageCount: { type: integer }
        newLeadCount: { type: integer }

    DeviceRegistration:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 500 }
        platform: { type: string, minLength: 1, maxLength: 20 }
    TargetScreen: { type: string, enum: [listing, conversation, saved_search, expired_listings, my_listings] }
    NotificationTarget:
      description: The screen that a tap opens
      type: object
      required: [screen]
      properties:
        screen: { $ref: '#/components/schemas/TargetScreen' }
        id: { $ref: '#/components/schemas/Id' }
    Notification:
      type: object
      required: [id, title, body, target, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        body: { type: string }
        target: { $ref: '#/components/schemas/NotificationTarget' }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [notifications]
      properties:
        notifications:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
    NotificationAcknowledgement:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/Id' }
    SocketEventType:
      description: >-
        `ready` follows authentication, and any gap in delivery: fetch whatever was missed. `heartbeat` comes
        every 25 seconds. `conversation` means that its state, lead status or read position changed
      type: string
      enum: [ready, heartbeat, message, conversation, notification]
    SocketEvent:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/SocketEventType' }
        conversationId: { $ref: '#/components/schemas/Id' }
        message: { $ref: '#/components/schemas/Message' }
        notification: { $ref: '#/components/schemas/Notification' }

    ReportInput:
      type: object
      required: [id, listingId, reason]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        listingId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/ReportReason' }
