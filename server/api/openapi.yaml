openapi: 3.0.3
info:
  title: Lampwright API
  version: 1.0.0
  description: |
    Every operation declares the permission it needs in `x-permission`. An id of another
    organisation gives 404. Responses omit an optional property that has no value.

    `x-max-upload-bytes` marks a streamed upload and gives the size limit of its file.
    `x-allow-deactivated` marks an operation that accepts a user for 30 days after deactivation.

    `GET /events` is a WebSocket. The client sends `{"token": "..."}` as its first message. The server
    confirms it with a `LiveEvent` without topics and then sends one for each change. It closes
    with code 4401 when the token is invalid or its user is deactivated. After any other close, the
    client reconnects and refetches. An event with every topic follows a gap in the server's own feed.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 when the database answers
      x-permission: none
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: signIn
      summary: '401 invalid_credentials or user_deactivated, 403 no_organisation, 429 too_many_attempts'
      x-permission: none
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Issues a new token with the current user and permissions
      x-permission: read_assets
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password:
    post:
      operationId: changePassword
      summary: "Changes the caller's password, revokes their tokens and issues a new one"
      x-permission: read_assets
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /lookups:
    get:
      operationId: getLookups
      summary: Reference data that devices cache
      x-permission: read_assets
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Lookups' }
        default: { $ref: '#/components/responses/Failure' }
  /organisation:
    patch:
      operationId: updateOrganisation
      summary: "Updates the caller's organisation"
      x-permission: manage_settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganisationPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
        default: { $ref: '#/components/responses/Failure' }
  /users:
    get:
      operationId: listUsers
      summary: Lists the members of the organisation by name
      x-permission: manage_settings
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createUser
      summary: Adds a user; 409 email_taken
      x-permission: manage_settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateUserRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /users/{id}:
    patch:
      operationId: updateUser
      summary: Updates a user; a new password revokes their tokens; 409 last_admin
      x-permission: manage_settings
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeUser
      summary: Removes a user from the organisation; 409 last_admin
      x-permission: manage_settings
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /asset-types:
    post:
      operationId: createAssetType
      summary: Adds an asset type
      x-permission: manage_settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateAssetTypeRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssetType' }
        default: { $ref: '#/components/responses/Failure' }
  /asset-types/{id}:
    patch:
      operationId: updateAssetType
      summary: Updates an asset type or the order of its fields
      x-permission: manage_settings
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssetTypePatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssetType' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAssetType
      summary: Deletes an asset type; 409 asset_type_in_use
      x-permission: manage_settings
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /asset-types/{id}/fields:
    post:
      operationId: createField
      summary: Adds a custom field to an asset type
      x-permission: manage_settings
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateFieldRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FieldDefinition' }
        default: { $ref: '#/components/responses/Failure' }
  /fields/{id}:
    patch:
      operationId: updateField
      summary: Updates a custom field; 409 field_has_values for a change of kind
      x-permission: manage_settings
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FieldPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FieldDefinition' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteField
      summary: Deletes a custom field; 409 field_has_values
      x-permission: manage_settings
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /fault-codes:
    post:
      operationId: createFaultCode
      summary: Adds a fault code
      x-permission: manage_settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateFaultCodeRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultCode' }
        default: { $ref: '#/components/responses/Failure' }
  /fault-codes/{id}:
    patch:
      operationId: updateFaultCode
      summary: Updates or hides a fault code
      x-permission: manage_settings
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FaultCodePatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultCode' }
        default: { $ref: '#/components/responses/Failure' }
  /tile-archive:
    get:
      operationId: downloadTileArchive
      summary: "Downloads the organisation's PMTiles archive"
      x-permission: read_assets
      responses:
        '200':
          description: OK
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: uploadTileArchive
      summary: "Replaces the organisation's PMTiles archive; 422 invalid_tile_archive, unsupported_tile_type"
      x-permission: manage_settings
      x-max-upload-bytes: 524288000
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/TileArchiveUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TileArchive' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteTileArchive
      summary: Returns devices to the bundled map
      x-permission: manage_settings
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /assets:
    get:
      operationId: listAssets
      summary: 'Every asset in bbox (422 too_many_assets above 25,000), the best matches of search, or with neither a page ordered by reference'
      x-permission: read_assets
      parameters:
        - {
            name: bbox,
            in: query,
            schema:
              { type: string, pattern: '^-?[0-9.]+(,-?[0-9.]+){3}$', description: 'W,S,E,N in degrees' },
          }
        - { name: search, in: query, schema: { type: string, maxLength: 200 } }
        - { name: type_ids, in: query, schema: { type: array, items: { type: string, format: uuid } } }
        - { name: circuit_id, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssetSummaryList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createAsset
      summary: Adds an asset; 409 reference_taken
      x-permission: edit_assets
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateAssetRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Asset' }
        default: { $ref: '#/components/responses/Failure' }
  /assets/cells:
    get:
      operationId: countAssetsByCell
      summary: Status counts for each Web Mercator tile at zoom that has assets in bbox
      x-permission: read_assets
      parameters:
        - {
            name: bbox,
            in: query,
            required: true,
            schema:
              { type: string, pattern: '^-?[0-9.]+(,-?[0-9.]+){3}$', description: 'W,S,E,N in degrees' },
          }
        - { name: zoom, in: query, required: true, schema: { type: integer, minimum: 0, maximum: 18 } }
        - { name: type_ids, in: query, schema: { type: array, items: { type: string, format: uuid } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CellCountList' }
        default: { $ref: '#/components/responses/Failure' }
  /assets/details:
    post:
      operationId: listAssetDetails
      summary: 'Assets with components and history, by bbox or asset_ids; 422 too_many_assets above 5,000'
      x-permission: read_assets
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssetDetailsRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssetList' }
        default: { $ref: '#/components/responses/Failure' }
  /assets/select:
    post:
      operationId: selectAssets
      summary: 'Assets inside a polygon by the nonzero winding rule; 422 too_many_assets above 2,000'
      x-permission: read_assets
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SelectAssetsRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssetSummaryList' }
        default: { $ref: '#/components/responses/Failure' }
  /assets/export:
    post:
      operationId: exportAssets
      summary: Assets as a CSV file that imports back unchanged
      x-permission: read_assets
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExportAssetsRequest' }
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /assets/{id}:
    get:
      operationId: getAsset
      summary: 'One asset, removed or not, with components and history'
      x-permission: read_assets
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Asset' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAsset
      summary: Applies a per-field patch; 409 reference_taken
      x-permission: edit_assets
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssetPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Asset' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAsset
      summary: Marks an asset removed; 409 open_tickets with ticket_numbers
      x-permission: delete_assets
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /assets/{id}/history:
    get:
      operationId: listAssetHistory
      summary: 'History of an asset, newest first'
      x-permission: read_assets
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryList' }
        default: { $ref: '#/components/responses/Failure' }
  /faults:
    get:
      operationId: listFaults
      summary: 'Unresolved faults by default, open before ticketed, then by priority and age; resolved faults newest first. A cable fault is one item.'
      x-permission: read_assets
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/FaultStatus' } }
        - { name: priority, in: query, schema: { $ref: '#/components/schemas/Priority' } }
        - { name: source, in: query, schema: { $ref: '#/components/schemas/FaultSource' } }
        - { name: fault_code_id, in: query, schema: { type: string, format: uuid } }
        - {
            name: search,
            in: query,
            schema: { type: string, maxLength: 200, description: 'Reference, street or fault number' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createFault
      summary: Raises a fault and flags guarantee claims; 409 already_reported with existing_fault_id
      x-permission: report_faults
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateFaultRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /faults/counts:
    get:
      operationId: countFaults
      summary: Counts of unresolved faults; a cable fault counts once
      x-permission: read_assets
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultCounts' }
        default: { $ref: '#/components/responses/Failure' }
  /faults/cancel:
    post:
      operationId: cancelFaults
      summary: Cancels faults in one transaction; 409 fault_resolved or fault_in_cable_fault
      x-permission: manage_faults
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancelFaultsRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /faults/{id}:
    get:
      operationId: getFault
      summary: One fault
      x-permission: read_assets
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets:
    get:
      operationId: listTickets
      summary: "Open tickets by default, in sort order; completed and cancelled ones newest first. Without manage_tickets, only the caller's own."
      x-permission: complete_work
      parameters:
        - {
            name: statuses,
            in: query,
            schema: { type: array, items: { $ref: '#/components/schemas/TicketStatus' } },
          }
        - { name: assignee_id, in: query, schema: { type: string, format: uuid } }
        - {
            name: needs_review,
            in: query,
            schema: { type: boolean, description: 'With true, every status by default' },
          }
        - {
            name: search,
            in: query,
            schema: { type: string, maxLength: 200, description: 'Reference, street or ticket number' },
          }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/TicketSort' } }
        - { name: lat, in: query, schema: { type: number, format: double, minimum: -85, maximum: 85 } }
        - { name: lng, in: query, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketSummaryList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createTickets
      summary: Raises tickets in one transaction; 409 asset_removed or cable_fault_closed
      x-permission: manage_tickets
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateTicketsRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedTickets' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/preview:
    post:
      operationId: previewTickets
      summary: What createTickets would raise
      x-permission: manage_tickets
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateTicketsRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketPreview' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/counts:
    get:
      operationId: countTickets
      summary: Counts of the open and flagged tickets that the caller may see
      x-permission: complete_work
      parameters:
        - { name: assignee_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketCounts' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/own:
    get:
      operationId: listOwnTickets
      summary: "The caller's open tickets in full, by due date, for offline use"
      x-permission: complete_work
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketList' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/{id}:
    get:
      operationId: getTicket
      summary: One ticket
      x-permission: complete_work
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateTicket
      summary: 'Assigns a ticket, overrides its priority or clears its review flag'
      x-permission: manage_tickets
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/{id}/cancel:
    post:
      operationId: cancelTicket
      summary: Cancels a ticket and reopens its unfixed faults; 409 ticket_closed
      x-permission: manage_tickets
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancelTicketRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/{id}/start:
    post:
      operationId: startTicket
      summary: Moves a ticket to in_progress; 409 ticket_closed
      x-permission: complete_work
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StartTicketRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/{id}/complete:
    post:
      operationId: completeTicket
      summary: Records work on some or all assets of a ticket
      x-permission: complete_work
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompleteTicketRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /work-records/{id}/photos:
    post:
      operationId: uploadPhoto
      summary: 'Adds a photo; a repeated photo id returns the stored photo; 409 too_many_photos, 415 unsupported_image'
      x-permission: complete_work
      x-max-upload-bytes: 10485760
      x-allow-deactivated: true
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{id}:
    get:
      operationId: downloadPhoto
      summary: The image data of a photo
      x-permission: read_assets
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /cable-faults:
    get:
      operationId: listCableFaults
      summary: 'Cable faults that are not closed, or those with status, newest first'
      x-permission: read_assets
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/CableFaultStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CableFaultList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCableFault
      summary: Creates a cable fault and one fault per asset
      x-permission: manage_cable_faults
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateCableFaultRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CableFault' }
        default: { $ref: '#/components/responses/Failure' }
  /cable-faults/{id}:
    get:
      operationId: getCableFault
      summary: One cable fault
      x-permission: read_assets
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CableFault' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCableFault
      summary: 'Updates or closes a cable fault; 409 open_tickets with ticket_numbers, cable_fault_closed or cable_fault_changed'
      x-permission: manage_cable_faults
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CableFaultPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CableFault' }
        default: { $ref: '#/components/responses/Failure' }
  /claims:
    get:
      operationId: listClaims
      summary: 'Guarantee claims, newest first; the claims of one component are adjacent and on one page'
      x-permission: read_claims
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ClaimStatus' } }
        - { name: supplier, in: query, schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClaimList' }
        default: { $ref: '#/components/responses/Failure' }
  /claims/summary:
    get:
      operationId: getClaimSummary
      summary: Counts by status and the total recovered
      x-permission: read_claims
      parameters:
        - { name: supplier, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClaimSummary' }
        default: { $ref: '#/components/responses/Failure' }
  /claims/decide:
    post:
      operationId: decideClaims
      summary: Moves claims to a status in one transaction; 409 invalid_transition
      x-permission: decide_claims
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DecideClaimsRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClaimList' }
        default: { $ref: '#/components/responses/Failure' }
  /claims/{id}:
    get:
      operationId: getClaim
      summary: One guarantee claim
      x-permission: read_claims
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Claim' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/overview:
    get:
      operationId: getReportOverview
      summary: The headline figures
      x-permission: run_reports
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportOverview' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/fields:
    get:
      operationId: listReportFields
      summary: The fields that a report on a subject can use
      x-permission: run_reports
      parameters:
        - { name: subject, in: query, required: true, schema: { $ref: '#/components/schemas/ReportSubject' } }
        - { name: type_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportFieldList' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/run:
    post:
      operationId: runReport
      summary: One page of a report with the totals of the whole result; 422 report_field_unavailable
      x-permission: run_reports
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RunReportRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportResult' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/export:
    post:
      operationId: exportReport
      summary: Every row of a report as a CSV file; ignores cursor and limit
      x-permission: run_reports
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RunReportRequest' }
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /reports/assets:
    post:
      operationId: listReportAssets
      summary: 'The assets that the records of a report belong to; 422 too_many_assets above 2,000'
      x-permission: run_reports
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RunReportRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssetSummaryList' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/definitions:
    get:
      operationId: listSavedReports
      summary: The organisation's saved reports by name
      x-permission: run_reports
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedReportList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createSavedReport
      summary: Saves a report; 409 report_name_taken
      x-permission: run_reports
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaveReportRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedReport' }
        default: { $ref: '#/components/responses/Failure' }
  /reports/definitions/{id}:
    put:
      operationId: updateSavedReport
      summary: Replaces a saved report; 409 report_name_taken
      x-permission: run_reports
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaveReportRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedReport' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteSavedReport
      summary: Deletes a saved report
      x-permission: run_reports
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
  /bulk:
    get:
      operationId: listBulkBatches
      summary: 'Bulk batches, newest first'
      x-permission: bulk_update_assets
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkBatchList' }
        default: { $ref: '#/components/responses/Failure' }
  /bulk/preview:
    post:
      operationId: previewBulkUpdate
      summary: 'What applyBulkUpdate would change; 422 too_many_assets above 5,000'
      x-permission: bulk_update_assets
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BulkUpdateRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkPreview' }
        default: { $ref: '#/components/responses/Failure' }
  /bulk/apply:
    post:
      operationId: applyBulkUpdate
      summary: Applies a previewed update as one batch; 409 preview_outdated
      x-permission: bulk_update_assets
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplyBulkUpdateRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkBatch' }
        default: { $ref: '#/components/responses/Failure' }
  /bulk/{id}/undo:
    post:
      operationId: undoBulkBatch
      summary: 'Restores the prior values; 409 assets_changed with references, undo_expired or already_undone'
      x-permission: bulk_update_assets
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkBatch' }
        default: { $ref: '#/components/responses/Failure' }
  /imports/inspect:
    post:
      operationId: inspectImport
      summary: 'The columns of a file with sample values and a suggested mapping; 422 unsupported_format, unsupported_encoding, malformed_file, header_not_found, no_rows, too_many_rows, too_many_columns'
      x-permission: import_assets
      x-max-upload-bytes: 104857600
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportInspection' }
        default: { $ref: '#/components/responses/Failure' }
  /imports/preview:
    post:
      operationId: previewImport
      summary: 'What applyImport would do; the refusals of inspectImport, and 422 reference_not_mapped, position_not_mapped, unknown_projection'
      x-permission: import_assets
      x-max-upload-bytes: 104857600
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Failure' }
  /imports/apply:
    post:
      operationId: applyImport
      summary: 'Imports the rows without errors in one transaction; the refusals of previewImport, and 409 import_in_progress, reference_taken'
      x-permission: import_assets
      x-max-upload-bytes: 104857600
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Failure' }
  /imports/failed-rows:
    post:
      operationId: exportFailedImportRows
      summary: 'The rows that previewImport reports as errors, with their reasons, as a CSV file'
      x-permission: import_assets
      x-max-upload-bytes: 104857600
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /imports/progress:
    get:
      operationId: getImportProgress
      summary: "Progress of the organisation's running applyImport; both counts are 0 when there is none"
      x-permission: import_assets
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportProgress' }
        default: { $ref: '#/components/responses/Failure' }
  /sync:
    post:
      operationId: syncWrites
      summary: 'Applies queued writes in order, each in its own transaction and under the permission of its kind'
      x-permission: read_assets
      x-allow-deactivated: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResponse' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The next_cursor of the previous page
      schema: { type: string, maxLength: 1000 }
    Limit:
      name: limit
      in: query
      description: Page size, 50 by default
      schema: { type: integer, minimum: 1, maximum: 200 }
  responses:
    Failure:
      description: The request was refused or failed
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: Stable snake_case identifier of the cause }
        message: { type: string, description: Technical description that apps do not display }
        field_errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        existing_fault_id: { type: string, format: uuid, description: With already_reported }
        ticket_numbers: { type: array, items: { type: integer }, description: With open_tickets }
        references:
          {
            type: array,
            items: { type: string },
            description: Up to 50 of the assets that caused the refusal,
          }
        count:
          {
            type: integer,
            description: 'The size of the refused input, or the number of records that caused the refusal',
          }
        limit: { type: integer, description: The limit that the input exceeded }
        line: { type: integer, description: The line of an imported file that caused the refusal }
        results:
          {
            type: array,
            items: { $ref: '#/components/schemas/SyncResult' },
            description: With user_deactivated from syncWrites,
          }
    FieldError:
      type: object
      required: [field, message]
      properties:
        field: { type: string, description: 'Dot-separated path, such as work_records.0.work_type' }
        message: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Position:
      type: object
      required: [lat, lng]
      properties:
        lat: { type: number, format: double, minimum: -85, maximum: 85 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
    Bounds:
      type: object
      required: [west, south, east, north]
      properties:
        west: { type: number, format: double }
        south: { type: number, format: double }
        east: { type: number, format: double }
        north: { type: number, format: double }
    Decimal:
      description: A non-negative decimal number, as text so that it is never rounded
      type: string
      pattern: '^[0-9]{1,10}(\.[0-9]{1,4})?$'
    FieldValue:
      description: Text, a number, a boolean, or a date as YYYY-MM-DD. In a request, null clears the value.
      oneOf: [{ type: string, nullable: true }, { type: number }, { type: boolean }]
      x-go-type: any
      x-go-type-skip-optional-pointer: true
    FieldValues:
      description: Custom field values by field key. Responses omit a field without a value.
      type: object
      additionalProperties: { $ref: '#/components/schemas/FieldValue' }
      x-go-type: map[string]any
      x-go-type-skip-optional-pointer: true
    Role:
      type: string
      enum: [admin, supervisor, operative, clerk]
    Permission:
      type: string
      enum:
        [
          read_assets,
          report_faults,
          edit_assets,
          complete_work,
          manage_tickets,
          manage_faults,
          manage_cable_faults,
          bulk_update_assets,
          import_assets,
          run_reports,
          read_claims,
          decide_claims,
          delete_assets,
          manage_settings,
        ]
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string, maxLength: 200 }
    ChangePasswordRequest:
      type: object
      required: [current_password, new_password]
      properties:
        current_password: { type: string, maxLength: 200 }
        new_password: { type: string, minLength: 8, maxLength: 72 }
    Session:
      type: object
      required: [token, user, permissions]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
    UserSummary:
      type: object
      required: [id, display_name, role, active]
      properties:
        id: { type: string, format: uuid }
        display_name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
    User:
      allOf:
        - $ref: '#/components/schemas/UserSummary'
        - type: object
          required: [org_id, email]
          properties:
            org_id: { type: string, format: uuid }
            email: { type: string }
    UserList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
        next_cursor: { type: string }
    CreateUserRequest:
      type: object
      required: [email, password, display_name, role]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string, minLength: 8, maxLength: 72 }
        display_name: { type: string, maxLength: 100, pattern: '\S' }
        role: { $ref: '#/components/schemas/Role' }
    UserPatch:
      type: object
      properties:
        display_name: { type: string, maxLength: 100, pattern: '\S' }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        password: { type: string, minLength: 8, maxLength: 72 }
    Organisation:
      type: object
      required: [id, name, default_centre, annual_burning_hours, currency, time_zone]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        default_centre: { $ref: '#/components/schemas/Position' }
        annual_burning_hours: { type: integer }
        currency: { type: string }
        time_zone: { type: string, description: IANA name }
        energy_price_per_kwh: { $ref: '#/components/schemas/Decimal' }
    OrganisationPatch:
      type: object
      properties:
        name: { type: string, maxLength: 100, pattern: '\S' }
        default_centre: { $ref: '#/components/schemas/Position' }
        annual_burning_hours: { type: integer, minimum: 1, maximum: 8760 }
        currency: { type: string, pattern: '^[A-Z]{3}$' }
        time_zone: { type: string, maxLength: 100, pattern: '\S' }
        energy_price_per_kwh: { type: string, nullable: true, pattern: '^[0-9]{1,6}(\.[0-9]{1,4})?$' }
    Lookups:
      type: object
      required: [organisation, asset_types, fault_codes, users, component_suggestions, has_assets]
      properties:
        organisation: { $ref: '#/components/schemas/Organisation' }
        asset_types: { type: array, items: { $ref: '#/components/schemas/AssetType' } }
        fault_codes: { type: array, items: { $ref: '#/components/schemas/FaultCode' } }
        users:
          {
            type: array,
            items: { $ref: '#/components/schemas/UserSummary' },
            description: 'Includes removed users, as inactive, so that history can name them',
          }
        component_suggestions:
          {
            type: array,
            items: { $ref: '#/components/schemas/ComponentSuggestion' },
            description: 'Distinct recently installed components, newest first',
          }
        has_assets: { type: boolean }
        tile_archive: { $ref: '#/components/schemas/TileArchive' }
    ComponentSuggestion:
      type: object
      required: [kind, make, supplier, guarantee_months]
      properties:
        kind: { type: string }
        make: { type: string }
        wattage_w: { type: number, format: double }
        supplier: { type: string }
        guarantee_months: { type: integer }
    TileArchive:
      type: object
      required: [id, size_bytes, bounds, uploaded_at]
      properties:
        id: { type: string, format: uuid, description: Changes with each upload }
        size_bytes: { type: integer }
        bounds: { $ref: '#/components/schemas/Bounds' }
        uploaded_at: { type: string, format: date-time }
    TileArchiveUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    AssetType:
      type: object
      required: [id, name, icon, default_fault_code_id, is_lighting, is_feeder_pillar, fields]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        icon: { type: string }
        default_fault_code_id: { type: string, format: uuid }
        is_lighting: { type: boolean }
        is_feeder_pillar: { type: boolean }
        fields: { type: array, items: { $ref: '#/components/schemas/FieldDefinition' } }
        latest_reference: { type: string, description: Reference of the newest asset of this type }
    CreateAssetTypeRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, maxLength: 100, pattern: '\S' }
        icon: { type: string, maxLength: 100, pattern: '\S' }
        default_fault_code_id:
          { type: string, format: uuid, description: "Defaults to the organisation's first fault code" }
        is_lighting: { type: boolean }
        is_feeder_pillar: { type: boolean }
    AssetTypePatch:
      type: object
      properties:
        name: { type: string, maxLength: 100, pattern: '\S' }
        icon: { type: string, maxLength: 100, pattern: '\S' }
        default_fault_code_id: { type: string, format: uuid }
        is_lighting: { type: boolean }
        is_feeder_pillar: { type: boolean }
        field_ids:
          {
            type: array,
            items: { type: string, format: uuid },
            description: 'Every field of the type, in the new order',
          }
    FieldKind:
      type: string
      enum: [text, number, date, choice, bool]
    FieldDefinition:
      type: object
      required: [id, asset_type_id, key, label, kind, options, required, hidden, order]
      properties:
        id: { type: string, format: uuid }
        asset_type_id: { type: string, format: uuid }
        key: { type: string }
        label: { type: string }
        kind: { $ref: '#/components/schemas/FieldKind' }
        options: { type: array, items: { type: string } }
        former_options:
          {
            type: array,
            items: { type: string },
            description: 'Removed options, which assets may still hold',
          }
        required: { type: boolean }
        hidden: { type: boolean }
        order: { type: integer }
    CreateFieldRequest:
      type: object
      required: [label, kind]
      properties:
        key:
          {
            type: string,
            pattern: '^[a-z][a-z0-9_]{0,62}$',
            description: Defaults to the label in snake_case,
          }
        label: { type: string, maxLength: 100, pattern: '\S' }
        kind: { $ref: '#/components/schemas/FieldKind' }
        options: { type: array, items: { type: string, maxLength: 100, pattern: '\S' }, maxItems: 200 }
        required: { type: boolean }
        order: { type: integer, minimum: 0, maximum: 10000 }
    FieldPatch:
      type: object
      properties:
        label: { type: string, maxLength: 100, pattern: '\S' }
        kind: { $ref: '#/components/schemas/FieldKind' }
        options: { type: array, items: { type: string, maxLength: 100, pattern: '\S' }, maxItems: 200 }
        required: { type: boolean }
        hidden: { type: boolean }
    StandardFieldKey:
      type: string
      enum:
        [
          reference,
          street,
          location_description,
          position,
          circuit_id,
          component,
          lantern_wattage_w,
          lantern_make,
          lantern_supplier,
          lantern_installed_on,
          lantern_guarantee_months,
        ]
    Priority:
      type: string
      enum: [p1, p2, p3]
    FaultCode:
      type: object
      required: [id, code, label, default_priority, check_guarantees, is_cable_fault, hidden]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        label: { type: string }
        default_priority: { $ref: '#/components/schemas/Priority' }
        check_guarantees: { type: boolean }
        is_cable_fault:
          { type: boolean, description: The built-in code of the faults that a cable fault raises }
        hidden: { type: boolean }
    CreateFaultCodeRequest:
      type: object
      required: [code, label, default_priority]
      properties:
        code: { type: string, maxLength: 100, pattern: '\S' }
        label: { type: string, maxLength: 100, pattern: '\S' }
        default_priority: { $ref: '#/components/schemas/Priority' }
        check_guarantees: { type: boolean, description: Defaults to true }
    FaultCodePatch:
      type: object
      properties:
        code: { type: string, maxLength: 100, pattern: '\S' }
        label: { type: string, maxLength: 100, pattern: '\S' }
        default_priority: { $ref: '#/components/schemas/Priority' }
        check_guarantees: { type: boolean }
        hidden: { type: boolean }
    AssetStatus:
      type: string
      enum: [ok, faulty, in_work, removed]
    AssetSummary:
      type: object
      required: [id, type_id, reference, lat, lng, street, status, version]
      properties:
        id: { type: string, format: uuid }
        type_id: { type: string, format: uuid }
        reference: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        street: { type: string }
        location_description: { type: string, x-go-type-skip-optional-pointer: true }
        status: { $ref: '#/components/schemas/AssetStatus' }
        version:
          {
            type: integer,
            description: 'Increases whenever the asset, its components, faults or tickets change',
          }
    StreetMatch:
      type: object
      required: [name, asset_count, bounds]
      properties:
        name: { type: string }
        asset_count: { type: integer }
        bounds: { $ref: '#/components/schemas/Bounds' }
    AssetSummaryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AssetSummary' } }
        next_cursor: { type: string }
        streets:
          { type: array, items: { $ref: '#/components/schemas/StreetMatch' }, description: With search }
    Asset:
      allOf:
        - $ref: '#/components/schemas/AssetSummary'
        - type: object
          required: [custom, created_at, updated_at, components, unresolved_faults, open_tickets, history]
          properties:
            custom: { $ref: '#/components/schemas/FieldValues' }
            circuit_id: { type: string, format: uuid }
            circuit_reference: { type: string }
            created_at: { type: string, format: date-time }
            updated_at: { type: string, format: date-time }
            components:
              {
                type: array,
                items: { $ref: '#/components/schemas/Component' },
                description: Active and removed,
              }
            unresolved_faults: { type: array, items: { $ref: '#/components/schemas/Fault' } }
            open_tickets:
              {
                type: array,
                items: { $ref: '#/components/schemas/TicketReference' },
                description: Tickets on which the asset is outstanding,
              }
            history:
              {
                type: array,
                items: { $ref: '#/components/schemas/HistoryEntry' },
                description: 'The latest 10 entries, newest first',
              }
            history_next_cursor: { type: string }
    AssetList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Asset' } }
        next_cursor: { type: string }
    CellCount:
      type: object
      required: [x, 'y', lat, lng, ok_count, faulty_count, in_work_count]
      properties:
        x: { type: integer }
        'y': { type: integer }
        lat: { type: number, format: double, description: Mean latitude of the assets }
        lng: { type: number, format: double, description: Mean longitude of the assets }
        ok_count: { type: integer }
        faulty_count: { type: integer }
        in_work_count: { type: integer }
    CellCountList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CellCount' } }
        next_cursor: { type: string }
    AssetDetailsRequest:
      type: object
      properties:
        bbox: { type: string, pattern: '^-?[0-9.]+(,-?[0-9.]+){3}$', description: 'W,S,E,N in degrees' }
        asset_ids:
          {
            type: array,
            items: { type: string, format: uuid },
            maxItems: 5000,
            description: Removed assets are returned too,
          }
    SelectAssetsRequest:
      type: object
      required: [polygon]
      properties:
        polygon:
          { type: array, items: { $ref: '#/components/schemas/Position' }, minItems: 3, maxItems: 2000 }
        type_ids: { type: array, items: { type: string, format: uuid } }
        statuses: { type: array, items: { $ref: '#/components/schemas/AssetStatus' } }
    ExportAssetsRequest:
      type: object
      required: [asset_ids]
      properties:
        asset_ids: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 5000 }
    CreateAssetRequest:
      type: object
      required: [type_id, reference, lat, lng]
      properties:
        id: { type: string, format: uuid }
        type_id: { type: string, format: uuid }
        reference: { type: string, maxLength: 100, pattern: '\S' }
        lat: { type: number, format: double, minimum: -85, maximum: 85 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        street: { type: string, maxLength: 200 }
        location_description: { type: string, maxLength: 200 }
        circuit_id: { type: string, format: uuid }
        custom: { $ref: '#/components/schemas/FieldValues' }
        components: { type: array, items: { $ref: '#/components/schemas/ComponentInput' }, maxItems: 50 }
    AssetPatch:
      type: object
      properties:
        reference: { type: string, maxLength: 100, pattern: '\S' }
        lat: { type: number, format: double, minimum: -85, maximum: 85 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        street: { type: string, maxLength: 200 }
        location_description: { type: string, maxLength: 200 }
        circuit_id: { type: string, format: uuid, nullable: true }
        custom: { $ref: '#/components/schemas/FieldValues' }
        component_changes:
          { type: array, items: { $ref: '#/components/schemas/ComponentChange' }, maxItems: 50 }
        component_corrections:
          { type: array, items: { $ref: '#/components/schemas/ComponentCorrection' }, maxItems: 50 }
    Component:
      type: object
      required: [id, asset_id, kind, make, supplier, guarantee_months]
      properties:
        id: { type: string, format: uuid }
        asset_id: { type: string, format: uuid }
        kind: { type: string, description: 'A kind that contains "lantern", in any case, is a lantern' }
        make: { type: string }
        wattage_w: { type: number, format: double }
        supplier: { type: string }
        installed_on: { type: string, format: date }
        guarantee_months: { type: integer }
        guarantee_ends_on: { type: string, format: date }
        removed_on: { type: string, format: date }
    ComponentInput:
      type: object
      required: [kind]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, maxLength: 100, pattern: '\S' }
        make: { type: string, maxLength: 200 }
        wattage_w: { type: number, format: double, minimum: 0, maximum: 100000 }
        supplier: { type: string, maxLength: 200 }
        installed_on:
          { type: string, format: date, description: 'In a work record, defaults to the date of the work' }
        guarantee_months: { type: integer, minimum: 0, maximum: 600 }
    ComponentChange:
      description: 'A removal, an addition, or with both properties a replacement'
      type: object
      properties:
        removed_component_id: { type: string, format: uuid }
        new_component: { $ref: '#/components/schemas/ComponentInput' }
    ComponentCorrection:
      description: A per-field patch of a component that stays installed
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, maxLength: 100, pattern: '\S' }
        make: { type: string, maxLength: 200 }
        wattage_w: { type: number, format: double, nullable: true, minimum: 0, maximum: 100000 }
        supplier: { type: string, maxLength: 200 }
        installed_on: { type: string, format: date, nullable: true }
        guarantee_months: { type: integer, minimum: 0, maximum: 600 }
    HistoryKind:
      type: string
      enum: [fault, ticket, work, change]
    HistoryEntry:
      description: Carries the one property that matches kind
      type: object
      required: [id, kind, occurred_at, user_id]
      properties:
        id: { type: string, format: uuid, description: 'The id of the fault, ticket, work record or change' }
        kind: { $ref: '#/components/schemas/HistoryKind' }
        occurred_at: { type: string, format: date-time }
        user_id: { type: string, format: uuid }
        fault: { $ref: '#/components/schemas/Fault' }
        ticket: { $ref: '#/components/schemas/TicketReference' }
        work_record: { $ref: '#/components/schemas/WorkRecord' }
        change: { $ref: '#/components/schemas/FieldChange' }
    HistoryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
        next_cursor: { type: string }
    ChangeSource:
      type: string
      enum: [edit, work, bulk_update, bulk_undo, import]
    FieldChange:
      description: The values of circuit_id are pillar references; those of position and component are display text
      type: object
      required: [field_key, before, after, source]
      properties:
        field_key: { type: string, description: A StandardFieldKey or the key of a custom field }
        before: { $ref: '#/components/schemas/FieldValue' }
        after: { $ref: '#/components/schemas/FieldValue' }
        source: { $ref: '#/components/schemas/ChangeSource' }
        review_reason: { $ref: '#/components/schemas/ReviewReason' }
    FaultStatus:
      type: string
      enum: [open, ticketed, fixed, cancelled]
    FaultSource:
      type: string
      enum: [staff, public, inspection]
    FaultNote:
      type: object
      required: [id, text, created_by, created_at]
      properties:
        id: { type: string, format: uuid }
        text: { type: string }
        created_by: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
    Fault:
      type: object
      required: [id, number, asset_id, fault_code_id, priority, source, status, raised_by, raised_at, notes]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        asset_id: { type: string, format: uuid }
        fault_code_id: { type: string, format: uuid }
        priority: { $ref: '#/components/schemas/Priority' }
        source: { $ref: '#/components/schemas/FaultSource' }
        status: { $ref: '#/components/schemas/FaultStatus' }
        raised_by: { type: string, format: uuid }
        raised_at: { type: string, format: date-time }
        fixed_at: { type: string, format: date-time }
        cancel_reason: { type: string }
        cable_fault_id: { type: string, format: uuid }
        notes: { type: array, items: { $ref: '#/components/schemas/FaultNote' } }
        review_reason: { $ref: '#/components/schemas/ReviewReason' }
        ticket: { $ref: '#/components/schemas/TicketReference' }
    FaultDetail:
      allOf:
        - $ref: '#/components/schemas/Fault'
        - type: object
          required: [asset]
          properties:
            asset: { $ref: '#/components/schemas/AssetSummary' }
            cable_fault: { $ref: '#/components/schemas/CableFaultSummary' }
    FaultList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FaultDetail' } }
        next_cursor: { type: string }
    FaultCounts:
      type: object
      required: [open_count, open_p1_count, ticketed_count, cable_fault_count]
      properties:
        open_count: { type: integer }
        open_p1_count: { type: integer }
        ticketed_count: { type: integer }
        cable_fault_count: { type: integer }
    CreateFaultPayload:
      type: object
      required: [asset_id]
      properties:
        id: { type: string, format: uuid }
        asset_id: { type: string, format: uuid }
        fault_code_id: { type: string, format: uuid, description: "Defaults to the code of the asset's type" }
        source: { $ref: '#/components/schemas/FaultSource' }
        note: { type: string, maxLength: 4000 }
    CreateFaultRequest:
      allOf:
        - $ref: '#/components/schemas/CreateFaultPayload'
        - type: object
          required: [device_created_id]
          properties:
            device_created_id: { type: string, format: uuid }
    CancelFaultPayload:
      description: "Undoes the caller's own unticketed fault"
      type: object
      required: [fault_id]
      properties:
        fault_id: { type: string, format: uuid }
    AddFaultNotePayload:
      type: object
      required: [fault_id, note]
      properties:
        fault_id: { type: string, format: uuid }
        note: { type: string, maxLength: 4000, pattern: '\S' }
    CancelFaultsRequest:
      type: object
      required: [fault_ids, reason]
      properties:
        fault_ids: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 2000 }
        reason: { type: string, maxLength: 4000, pattern: '\S' }
    TicketStatus:
      type: string
      enum: [new, assigned, in_progress, completed, cancelled]
    TicketSort:
      type: string
      enum: [due_at, distance]
    TicketGrouping:
      type: string
      enum: [per_asset, grouped]
    TicketReference:
      description: The part of a ticket that every role may see
      type: object
      required: [id, number, status, due_at]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        status: { $ref: '#/components/schemas/TicketStatus' }
        due_at: { type: string, format: date-time }
    TicketSummary:
      allOf:
        - $ref: '#/components/schemas/TicketReference'
        - type: object
          required:
            [
              priority,
              created_at,
              instructions,
              asset_ids,
              fault_ids,
              fault_code_ids,
              first_asset,
              done_count,
              needs_review,
              version,
            ]
          properties:
            priority: { $ref: '#/components/schemas/Priority' }
            created_at: { type: string, format: date-time }
            closed_at: { type: string, format: date-time, description: When it was completed or cancelled }
            assignee_id: { type: string, format: uuid }
            cable_fault_id: { type: string, format: uuid }
            instructions: { type: string }
            asset_ids: { type: array, items: { type: string, format: uuid } }
            fault_ids: { type: array, items: { type: string, format: uuid } }
            fault_code_ids:
              {
                type: array,
                items: { type: string, format: uuid },
                description: 'Distinct, highest priority first',
              }
            first_asset: { $ref: '#/components/schemas/AssetSummary' }
            asset_type_id: { type: string, format: uuid, description: Absent when the assets differ in type }
            done_count: { type: integer }
            needs_review: { type: boolean }
            version: { type: integer }
    TicketSummaryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TicketSummary' } }
        next_cursor: { type: string }
    TicketAsset:
      allOf:
        - $ref: '#/components/schemas/AssetSummary'
        - type: object
          required: [is_under_guarantee]
          properties:
            done_at: { type: string, format: date-time }
            is_under_guarantee: { type: boolean }
    Ticket:
      allOf:
        - $ref: '#/components/schemas/TicketSummary'
        - type: object
          required: [created_by, assets, faults, work_records]
          properties:
            created_by: { type: string, format: uuid }
            cancel_reason: { type: string }
            assets: { type: array, items: { $ref: '#/components/schemas/TicketAsset' } }
            faults: { type: array, items: { $ref: '#/components/schemas/Fault' } }
            work_records: { type: array, items: { $ref: '#/components/schemas/WorkRecord' } }
    TicketList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Ticket' } }
        next_cursor: { type: string }
    TicketCounts:
      type: object
      required:
        [new_count, assigned_count, in_progress_count, overdue_count, due_today_count, needs_review_count]
      properties:
        new_count: { type: integer }
        assigned_count: { type: integer }
        in_progress_count: { type: integer }
        overdue_count: { type: integer }
        due_today_count: { type: integer, description: Not yet overdue }
        needs_review_count: { type: integer }
    CreateTicketsRequest:
      type: object
      required: [asset_ids, grouping]
      properties:
        device_created_id: { type: string, format: uuid, description: A repeated id returns the first result }
        asset_ids: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 2000 }
        grouping: { $ref: '#/components/schemas/TicketGrouping' }
        only_faulty: { type: boolean }
        assignee_id: { type: string, format: uuid }
        cable_fault_id: { type: string, format: uuid }
        instructions: { type: string, maxLength: 4000 }
        priority: { $ref: '#/components/schemas/Priority' }
    CreatedTickets:
      type: object
      required: [items, skipped_count]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TicketSummary' } }
        skipped_count:
          { type: integer, description: Assets that are already on an open ticket and have no new fault }
    TicketPreviewGroup:
      type: object
      required: [priority, ticket_count, due_at]
      properties:
        priority: { $ref: '#/components/schemas/Priority' }
        ticket_count: { type: integer }
        due_at: { type: string, format: date-time }
    TicketPreview:
      type: object
      required: [ticket_count, asset_count, skipped_count, cable_fault_asset_count, groups]
      properties:
        ticket_count: { type: integer }
        asset_count: { type: integer }
        skipped_count: { type: integer }
        cable_fault_asset_count:
          { type: integer, description: 'Assets of a cable fault that these tickets would not be linked to' }
        groups: { type: array, items: { $ref: '#/components/schemas/TicketPreviewGroup' } }
    TicketPatch:
      type: object
      properties:
        assignee_id: { type: string, format: uuid, nullable: true }
        priority: { $ref: '#/components/schemas/Priority' }
        instructions: { type: string, maxLength: 4000 }
        needs_review: { type: boolean }
    CancelTicketRequest:
      type: object
      properties:
        reason: { type: string, maxLength: 4000 }
    StartTicketRequest:
      type: object
      required: [device_created_id]
      properties:
        device_created_id: { type: string, format: uuid }
    CompleteTicketRequest:
      type: object
      required: [device_created_id, work_records]
      properties:
        device_created_id: { type: string, format: uuid }
        work_records:
          {
            type: array,
            items: { $ref: '#/components/schemas/WorkRecordInput' },
            minItems: 1,
            maxItems: 2000,
          }
    CreateOwnTicketPayload:
      type: object
      required: [id, asset_id]
      properties:
        id: { type: string, format: uuid }
        asset_id: { type: string, format: uuid }
    TicketActionPayload:
      type: object
      required: [ticket_id]
      properties:
        ticket_id: { type: string, format: uuid }
    CompleteTicketPayload:
      type: object
      required: [ticket_id, work_records]
      properties:
        ticket_id: { type: string, format: uuid }
        work_records:
          {
            type: array,
            items: { $ref: '#/components/schemas/WorkRecordInput' },
            minItems: 1,
            maxItems: 2000,
          }
    UpdateAssetPayload:
      allOf:
        - $ref: '#/components/schemas/AssetPatch'
        - type: object
          required: [asset_id]
          properties:
            asset_id: { type: string, format: uuid }
    Reading:
      type: object
      required: [name, value, unit]
      properties:
        name: { type: string, maxLength: 100, pattern: '\S' }
        value: { type: number, format: double }
        unit: { type: string, maxLength: 20 }
    WorkRecordInput:
      type: object
      required: [id, asset_id, work_type]
      properties:
        id: { type: string, format: uuid }
        asset_id: { type: string, format: uuid }
        work_type: { type: string, maxLength: 100, pattern: '\S' }
        notes: { type: string, maxLength: 4000 }
        component_changes:
          { type: array, items: { $ref: '#/components/schemas/ComponentChange' }, maxItems: 50 }
        readings: { type: array, items: { $ref: '#/components/schemas/Reading' }, maxItems: 50 }
        custom: { $ref: '#/components/schemas/FieldValues' }
        needs_return_visit: { type: boolean }
    ReviewReason:
      type: string
      enum:
        [
          former_assignee,
          ticket_cancelled,
          already_completed,
          already_ticketed,
          component_already_replaced,
          asset_removed,
          value_not_applied,
          user_deactivated,
        ]
    AppliedComponentChange:
      type: object
      properties:
        removed_component: { $ref: '#/components/schemas/Component' }
        new_component: { $ref: '#/components/schemas/Component' }
    WorkRecord:
      type: object
      required:
        [
          id,
          ticket_id,
          ticket_number,
          asset_id,
          work_type,
          notes,
          component_changes,
          readings,
          needs_return_visit,
          photos,
          done_by,
          done_at,
        ]
      properties:
        id: { type: string, format: uuid }
        ticket_id: { type: string, format: uuid }
        ticket_number: { type: integer }
        asset_id: { type: string, format: uuid }
        work_type: { type: string }
        notes: { type: string }
        component_changes: { type: array, items: { $ref: '#/components/schemas/AppliedComponentChange' } }
        readings: { type: array, items: { $ref: '#/components/schemas/Reading' } }
        needs_return_visit: { type: boolean }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        done_by: { type: string, format: uuid }
        done_at: { type: string, format: date-time }
        review_reason: { $ref: '#/components/schemas/ReviewReason' }
    Photo:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    PhotoUpload:
      type: object
      required: [file]
      properties:
        id: { type: string, format: uuid }
        file: { type: string, format: binary }
    CableFaultStatus:
      type: string
      enum: [reported, located, repaired, closed]
    CableFaultSummary:
      type: object
      required: [id, number, status, section_note, authority_ref, raised_by, raised_at, asset_count, street]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        status: { $ref: '#/components/schemas/CableFaultStatus' }
        section_note: { type: string }
        authority_ref: { type: string }
        raised_by: { type: string, format: uuid }
        raised_at: { type: string, format: date-time }
        closed_at: { type: string, format: date-time }
        asset_count: { type: integer }
        street: { type: string, description: The most common street among its assets }
    CableFault:
      allOf:
        - $ref: '#/components/schemas/CableFaultSummary'
        - type: object
          required: [asset_ids, assets, tickets]
          properties:
            asset_ids: { type: array, items: { type: string, format: uuid } }
            assets: { type: array, items: { $ref: '#/components/schemas/AssetSummary' } }
            tickets: { type: array, items: { $ref: '#/components/schemas/TicketReference' } }
    CableFaultList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CableFaultSummary' } }
        next_cursor: { type: string }
    CreateCableFaultRequest:
      type: object
      required: [asset_ids]
      properties:
        device_created_id: { type: string, format: uuid, description: A repeated id returns the first result }
        asset_ids:
          {
            type: array,
            items: { type: string, format: uuid },
            minItems: 1,
            maxItems: 2000,
            description: 'Two or more assets, or a feeder pillar, which adds the assets on its circuit',
          }
        section_note: { type: string, maxLength: 4000 }
        authority_ref: { type: string, maxLength: 200 }
        status: { $ref: '#/components/schemas/CableFaultStatus' }
    CableFaultPatch:
      type: object
      properties:
        asset_ids:
          {
            type: array,
            items: { type: string, format: uuid },
            minItems: 1,
            maxItems: 2000,
            description: Replaces the affected assets,
          }
        section_note: { type: string, maxLength: 4000 }
        authority_ref: { type: string, maxLength: 200 }
        status: { $ref: '#/components/schemas/CableFaultStatus' }
    ClaimStatus:
      type: string
      enum: [flagged, accepted, rejected, recovered]
    Claim:
      type: object
      required: [id, component_id, fault_id, supplier, status, reason, created_at, component, asset, fault]
      properties:
        id: { type: string, format: uuid }
        component_id: { type: string, format: uuid }
        fault_id: { type: string, format: uuid }
        supplier: { type: string }
        status: { $ref: '#/components/schemas/ClaimStatus' }
        reason: { type: string }
        amount: { $ref: '#/components/schemas/Decimal' }
        created_at: { type: string, format: date-time }
        decided_at: { type: string, format: date-time }
        component: { $ref: '#/components/schemas/Component' }
        asset: { $ref: '#/components/schemas/AssetSummary' }
        fault: { $ref: '#/components/schemas/Fault' }
    ClaimList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Claim' } }
        next_cursor: { type: string }
    ClaimSummary:
      type: object
      required: [flagged_count, accepted_count, rejected_count, recovered_count, total_recovered, suppliers]
      properties:
        flagged_count: { type: integer }
        accepted_count: { type: integer }
        rejected_count: { type: integer }
        recovered_count: { type: integer }
        total_recovered: { $ref: '#/components/schemas/Decimal' }
        suppliers:
          {
            type: array,
            items: { type: string },
            description: 'Every supplier with a claim, whatever the filter',
          }
    DecideClaimsRequest:
      description: recovered takes one claim and an amount
      type: object
      required: [claim_ids, status]
      properties:
        claim_ids: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 500 }
        status: { $ref: '#/components/schemas/ClaimStatus' }
        reason: { type: string, maxLength: 4000, description: Required for rejected }
        amount: { $ref: '#/components/schemas/Decimal' }
    PredefinedReportKey:
      type: string
      enum: [faults_by_status, overdue_tickets, energy_by_type, guarantee_claims, inventory_by_type]
    ReportSubject:
      type: string
      enum: [assets, components, faults, tickets, work, claims]
    ReportLayout:
      description: Whether a row is a group or a record. A report without group_by always has records.
      type: string
      enum: [groups, records]
    ReportValueKind:
      description: 'A money value is a Decimal, a date YYYY-MM-DD, a month YYYY-MM and a datetime RFC 3339'
      type: string
      enum: [text, choice, bool, number, money, date, month, datetime]
    ReportOperator:
      type: string
      enum:
        [
          equals,
          not_equals,
          contains,
          any_of,
          none_of,
          less_than,
          at_most,
          at_least,
          greater_than,
          in_current,
          in_previous,
          within_last,
          within_next,
          older_than,
          is_empty,
          is_not_empty,
        ]
    ReportDateUnit:
      type: string
      enum: [day, week, month, year]
    ReportFilter:
      type: object
      required: [field, operator]
      properties:
        field: { type: string, maxLength: 100 }
        operator: { $ref: '#/components/schemas/ReportOperator' }
        value: { $ref: '#/components/schemas/FieldValue' }
        values:
          {
            type: array,
            items: { type: string, maxLength: 100 },
            maxItems: 200,
            description: With any_of and none_of,
          }
        unit: { $ref: '#/components/schemas/ReportDateUnit' }
    ReportSort:
      type: object
      required: [key, descending]
      properties:
        key: { type: string, maxLength: 100, description: The key of a column of the result }
        descending: { type: boolean }
    ReportDefinition:
      type: object
      required: [subject]
      properties:
        subject: { $ref: '#/components/schemas/ReportSubject' }
        type_id: { type: string, format: uuid }
        filters: { type: array, items: { $ref: '#/components/schemas/ReportFilter' }, maxItems: 20 }
        group_by: { type: string, maxLength: 100, description: A field key; dates are grouped by month }
        subgroup_by: { type: string, maxLength: 100 }
        columns:
          {
            type: array,
            items: { type: string, maxLength: 100 },
            maxItems: 30,
            uniqueItems: true,
            description: "Field keys of the records layout; the subject's default columns when empty",
          }
        layout: { $ref: '#/components/schemas/ReportLayout' }
    RunReportRequest:
      description: Needs either predefined_key or definition
      type: object
      properties:
        predefined_key: { $ref: '#/components/schemas/PredefinedReportKey' }
        definition: { $ref: '#/components/schemas/ReportDefinition' }
        asset_ids: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 2000 }
        start_date: { type: string, format: date }
        end_date: { type: string, format: date, description: Included in the period }
        filters:
          {
            type: array,
            items: { $ref: '#/components/schemas/ReportFilter' },
            maxItems: 20,
            description: Added to the filters of the report,
          }
        layout: { $ref: '#/components/schemas/ReportLayout' }
        group_key:
          {
            type: array,
            items: { $ref: '#/components/schemas/FieldValue' },
            maxItems: 2,
            description: Lists the records of the row with this group_key,
          }
        sort: { $ref: '#/components/schemas/ReportSort' }
        cursor: { type: string, maxLength: 1000 }
        limit: { type: integer, minimum: 1, maximum: 2000, description: 'Page size, 50 by default' }
    ReportOption:
      type: object
      required: [value, label]
      properties:
        value: { type: string, description: What filters and group keys hold }
        label: { type: string, description: What rows hold }
    ReportColumn:
      type: object
      required: [key, label, kind]
      properties:
        key: { type: string }
        label: { type: string }
        kind: { $ref: '#/components/schemas/ReportValueKind' }
        options: { type: array, items: { $ref: '#/components/schemas/ReportOption' } }
        empty_label:
          {
            type: string,
            description: 'What an absent value means, such as Unassigned',
            x-go-type-skip-optional-pointer: true,
          }
    ReportField:
      type: object
      required: [column, operators]
      properties:
        column: { $ref: '#/components/schemas/ReportColumn' }
        operators: { type: array, items: { $ref: '#/components/schemas/ReportOperator' } }
    ReportFieldList:
      type: object
      required: [items, default_columns]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportField' } }
        default_columns: { type: array, items: { type: string } }
    ReportRow:
      type: object
      required: [values]
      properties:
        values: { $ref: '#/components/schemas/ReportValues' }
        group_key:
          {
            type: array,
            items: { $ref: '#/components/schemas/FieldValue' },
            description: In the groups layout,
          }
        record_id:
          {
            type: string,
            format: uuid,
            description: 'In the records layout; the asset of a component, the ticket of a work record',
          }
    ReportValues:
      description: Values by column key. A column without a value is omitted.
      type: object
      additionalProperties: { $ref: '#/components/schemas/FieldValue' }
      x-go-type: map[string]any
      x-go-type-skip-optional-pointer: true
    AppliedReportFilter:
      type: object
      required: [column, filter]
      properties:
        column: { $ref: '#/components/schemas/ReportColumn' }
        filter: { $ref: '#/components/schemas/ReportFilter' }
    EnergyBasis:
      type: object
      required: [annual_burning_hours, day_count]
      properties:
        annual_burning_hours: { type: integer }
        day_count: { type: integer }
        price_per_kwh: { $ref: '#/components/schemas/Decimal' }
    ReportResult:
      type: object
      required: [subject, layout, columns, rows, row_count, total_columns, totals, filters]
      properties:
        subject: { $ref: '#/components/schemas/ReportSubject' }
        layout: { $ref: '#/components/schemas/ReportLayout' }
        columns:
          {
            type: array,
            items: { $ref: '#/components/schemas/ReportColumn' },
            description: 'In the groups layout, the grouping fields and then total_columns',
          }
        rows: { type: array, items: { $ref: '#/components/schemas/ReportRow' } }
        row_count: { type: integer, description: Rows on all pages }
        next_cursor: { type: string }
        total_columns: { type: array, items: { $ref: '#/components/schemas/ReportColumn' } }
        totals: { $ref: '#/components/schemas/ReportValues' }
        filters: { type: array, items: { $ref: '#/components/schemas/AppliedReportFilter' } }
        period_label:
          {
            type: string,
            description: The date field that start_date and end_date limit,
            x-go-type-skip-optional-pointer: true,
          }
        energy_basis: { $ref: '#/components/schemas/EnergyBasis' }
    MonthlyFaultCount:
      type: object
      required: [month, raised_count, fixed_count]
      properties:
        month: { type: string, description: YYYY-MM }
        raised_count: { type: integer }
        fixed_count: { type: integer }
    ReportOverview:
      description: The repair figures cover the faults fixed in the months of monthly_faults
      type: object
      required:
        [
          asset_count,
          light_count,
          working_light_count,
          fault_count,
          open_fault_count,
          open_cable_fault_count,
          overdue_ticket_count,
          repaired_count,
          repaired_on_time_count,
          claim_count,
          recovered_amount,
          monthly_faults,
        ]
      properties:
        asset_count: { type: integer }
        light_count: { type: integer, description: Assets of a lighting type }
        working_light_count: { type: integer, description: Lights without an unresolved fault }
        fault_count: { type: integer }
        open_fault_count: { type: integer, description: Open and ticketed faults }
        open_cable_fault_count:
          { type: integer, description: The part of open_fault_count that cable faults raised }
        overdue_ticket_count: { type: integer }
        repaired_count: { type: integer, description: Without cable faults }
        repaired_on_time_count: { type: integer }
        average_repair_days: { type: number, format: double, description: Without cable faults }
        average_cable_repair_days: { type: number, format: double }
        claim_count: { type: integer }
        recovered_amount: { $ref: '#/components/schemas/Decimal' }
        monthly_faults:
          {
            type: array,
            items: { $ref: '#/components/schemas/MonthlyFaultCount' },
            description: 'The current month and the 11 before it, oldest first',
          }
    SaveReportRequest:
      type: object
      required: [name, definition]
      properties:
        name: { type: string, maxLength: 100, pattern: '\S' }
        definition: { $ref: '#/components/schemas/ReportDefinition' }
    SavedReport:
      type: object
      required: [id, name, definition, unavailable_fields]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        definition: { $ref: '#/components/schemas/ReportDefinition' }
        unavailable_fields:
          {
            type: array,
            items: { $ref: '#/components/schemas/UnavailableReportField' },
            description: The report cannot run until these are taken out of it,
          }
    UnavailableReportField:
      description: 'A field that was hidden, deleted or changed after the report was saved'
      type: object
      required: [key, label]
      properties:
        key: { type: string }
        label: { type: string }
    SavedReportList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedReport' } }
        next_cursor: { type: string }
    BulkFilter:
      description: Matches assets that meet every given condition. A null in field_values matches assets without that value.
      type: object
      properties:
        type_id: { type: string, format: uuid }
        street: { type: string, maxLength: 200 }
        status: { $ref: '#/components/schemas/AssetStatus' }
        field_values: { $ref: '#/components/schemas/FieldValues' }
    BulkUpdateRequest:
      description: Takes either asset_ids or filter
      type: object
      required: [field_key, new_value]
      properties:
        asset_ids: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 5000 }
        filter: { $ref: '#/components/schemas/BulkFilter' }
        field_key:
          {
            type: string,
            maxLength: 100,
            pattern: '\S',
            description: 'street, circuit_id, a lantern_ key or the key of a custom field',
          }
        new_value: { $ref: '#/components/schemas/FieldValue' }
    ApplyBulkUpdateRequest:
      allOf:
        - $ref: '#/components/schemas/BulkUpdateRequest'
        - type: object
          required: [preview_token]
          properties:
            preview_token: { type: string, maxLength: 200 }
    ValueCount:
      type: object
      required: [value, asset_count]
      properties:
        value: { $ref: '#/components/schemas/FieldValue' }
        asset_count: { type: integer }
    BulkPreview:
      type: object
      required:
        [asset_count, unchanged_count, before_values, skipped_count, skipped_references, preview_token]
      properties:
        asset_count: { type: integer, description: Matched assets that have the field }
        unchanged_count: { type: integer, description: Those of asset_count that already hold the new value }
        before_values:
          {
            type: array,
            items: { $ref: '#/components/schemas/ValueCount' },
            description: The 20 most common current values,
          }
        skipped_count: { type: integer, description: Matched assets that lack the field }
        skipped_references: { type: array, items: { type: string }, description: Up to 50 }
        preview_token: { type: string }
    BulkBatch:
      description: "For circuit_id, new_value is the pillar's reference"
      type: object
      required: [id, field_key, new_value, count, applied_by, applied_at, undo_expires_at, undone]
      properties:
        id: { type: string, format: uuid }
        field_key: { type: string }
        new_value: { $ref: '#/components/schemas/FieldValue' }
        count: { type: integer }
        applied_by: { type: string, format: uuid }
        applied_at: { type: string, format: date-time }
        undo_expires_at: { type: string, format: date-time }
        undone: { type: boolean }
    BulkBatchList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BulkBatch' } }
        next_cursor: { type: string }
    ImportUpload:
      type: object
      required: [file, type_id]
      properties:
        file:
          { type: string, format: binary, description: 'CSV, TSV, XLSX or GeoJSON, recognised by content' }
        type_id:
          { type: string, format: uuid, description: The type of each row that has no asset_type value }
        column_mapping:
          { type: string, description: An ImportMapping as JSON; defaults to the suggested mapping }
        sheet_name: { type: string, description: Defaults to the first visible sheet with known column names }
        reference_prefix:
          {
            type: string,
            description: 'Without a reference column, generates references with this prefix and matches rows by type and position',
          }
        overwrite_conflicts:
          { type: boolean, description: Replaces values that work or an edit changed since the last import }
    ImportTarget:
      type: string
      enum:
        [
          ignore,
          reference,
          asset_type,
          latitude,
          longitude,
          easting,
          northing,
          point,
          street,
          location_description,
          circuit_id,
          lantern_wattage_w,
          lantern_make,
          lantern_supplier,
          lantern_installed_on,
          lantern_guarantee_months,
          custom_field,
          new_field,
        ]
    ImportDateOrder:
      type: string
      enum: [day_first, month_first]
    ImportDecimalSeparator:
      type: string
      enum: [point, comma]
    ImportColumnMapping:
      type: object
      required: [column, target]
      properties:
        column: { type: string, description: The name of an ImportColumn }
        target: { $ref: '#/components/schemas/ImportTarget' }
        field_key: { type: string, description: With custom_field }
        field_kind: { $ref: '#/components/schemas/FieldKind' }
        date_order: { $ref: '#/components/schemas/ImportDateOrder' }
        decimal_separator: { $ref: '#/components/schemas/ImportDecimalSeparator' }
        replacements:
          {
            type: object,
            additionalProperties: { type: string },
            description: The text to read in place of a cell's text; an empty string leaves the cell empty,
          }
        leave_unreadable_empty:
          { type: boolean, description: Reads an unreadable cell as empty instead of failing its row }
    ImportMapping:
      description: 'A column without an item is ignored. new_field adds a custom field of field_kind that is labelled with the column name, and needs manage_settings.'
      type: array
      maxItems: 200
      items: { $ref: '#/components/schemas/ImportColumnMapping' }
    ImportColumn:
      type: object
      required: [name, sample_values, suggested_kind]
      properties:
        name: { type: string, description: Unique in the file }
        sample_values: { type: array, items: { type: string } }
        suggested_kind: { $ref: '#/components/schemas/FieldKind' }
    ImportInspection:
      type: object
      required: [row_count, columns, column_mapping, sheet_names]
      properties:
        row_count: { type: integer }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        column_mapping: { $ref: '#/components/schemas/ImportMapping' }
        sheet_names: { type: array, items: { type: string }, description: The visible sheets of a workbook }
        sheet_name: { type: string, description: The sheet that was read }
    ImportErrorCode:
      type: string
      enum:
        [
          extra_cells,
          missing_reference,
          invalid_reference,
          repeated_reference,
          unknown_type,
          type_mismatch,
          missing_position,
          invalid_position,
          zero_position,
          distant_position,
          missing_required_value,
          several_components,
          field_not_on_type,
          text_too_long,
          invalid_number,
          number_out_of_range,
          ambiguous_number,
          invalid_date,
          ambiguous_date,
          invalid_bool,
          unknown_option,
          unknown_circuit,
        ]
    ImportRowError:
      type: object
      required: [line, reference, code, reason]
      properties:
        line:
          {
            type: integer,
            description: 'The line of a text file, the row of a sheet or the number of a GeoJSON feature, from 1',
          }
        reference: { type: string }
        code: { $ref: '#/components/schemas/ImportErrorCode' }
        reason: { type: string, description: 'User text, the same as in the file of failed rows' }
    ImportQuestionValue:
      type: object
      required: [text, row_count]
      properties:
        text: { type: string }
        row_count: { type: integer }
    ImportQuestion:
      description: The cells of one column that are unreadable or ambiguous for one cause. Its ImportColumnMapping holds the answer.
      type: object
      required: [column, code, row_count, values]
      properties:
        column: { type: string }
        code: { $ref: '#/components/schemas/ImportErrorCode' }
        row_count: { type: integer }
        values:
          {
            type: array,
            items: { $ref: '#/components/schemas/ImportQuestionValue' },
            description: 'Up to 50 distinct values, most frequent first',
          }
    ImportChange:
      type: object
      required: [line, reference, field_key, column, stored_value, file_value]
      properties:
        line: { type: integer }
        reference: { type: string }
        field_key: { type: string }
        column: { type: string }
        stored_value: { $ref: '#/components/schemas/FieldValue' }
        file_value: { $ref: '#/components/schemas/FieldValue' }
    ImportPoint:
      type: object
      required: [reference, type_id, lat, lng]
      properties:
        reference: { type: string }
        type_id: { type: string, format: uuid }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    ImportResult:
      type: object
      required:
        [
          column_mapping,
          created_count,
          updated_count,
          unchanged_count,
          failed_count,
          row_errors,
          questions,
          changes,
          conflict_count,
          conflicts,
          points,
        ]
      properties:
        column_mapping: { $ref: '#/components/schemas/ImportMapping' }
        created_count: { type: integer }
        updated_count: { type: integer }
        unchanged_count: { type: integer }
        failed_count: { type: integer }
        row_errors:
          {
            type: array,
            items: { $ref: '#/components/schemas/ImportRowError' },
            description: 'One for each of the first 1,000 failed rows',
          }
        questions: { type: array, items: { $ref: '#/components/schemas/ImportQuestion' } }
        changes:
          {
            type: array,
            items: { $ref: '#/components/schemas/ImportChange' },
            description: The first 200 changes of stored values,
          }
        conflict_count:
          {
            type: integer,
            description: Values that differ from the file and that work or an edit changed since the last import,
          }
        conflicts:
          { type: array, items: { $ref: '#/components/schemas/ImportChange' }, description: The first 200 }
        points:
          {
            type: array,
            items: { $ref: '#/components/schemas/ImportPoint' },
            description: 'An even sample of up to 20,000 of the rows without errors',
          }
        bounds: { $ref: '#/components/schemas/Bounds' }
    ImportProgress:
      type: object
      required: [processed_row_count, row_count]
      properties:
        processed_row_count: { type: integer }
        row_count: { type: integer }
    SyncKind:
      type: string
      enum:
        [
          create_fault,
          cancel_fault,
          add_fault_note,
          create_own_ticket,
          start_ticket,
          unstart_ticket,
          complete_ticket,
          create_asset,
          update_asset,
        ]
    SyncItem:
      type: object
      required: [device_created_id, kind, occurred_at, payload]
      properties:
        device_created_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SyncKind' }
        occurred_at: { type: string, format: date-time }
        payload:
          description: Has the schema that SyncPayloads gives for kind. An invalid payload rejects only its item.
          type: object
          additionalProperties: true
          x-go-type: json.RawMessage
    SyncPayloads:
      description: The payload schema of each SyncKind
      type: object
      required:
        [
          create_fault,
          cancel_fault,
          add_fault_note,
          create_own_ticket,
          start_ticket,
          unstart_ticket,
          complete_ticket,
          create_asset,
          update_asset,
        ]
      properties:
        create_fault: { $ref: '#/components/schemas/CreateFaultPayload' }
        cancel_fault: { $ref: '#/components/schemas/CancelFaultPayload' }
        add_fault_note: { $ref: '#/components/schemas/AddFaultNotePayload' }
        create_own_ticket: { $ref: '#/components/schemas/CreateOwnTicketPayload' }
        start_ticket: { $ref: '#/components/schemas/TicketActionPayload' }
        unstart_ticket: { $ref: '#/components/schemas/TicketActionPayload' }
        complete_ticket: { $ref: '#/components/schemas/CompleteTicketPayload' }
        create_asset: { $ref: '#/components/schemas/CreateAssetRequest' }
        update_asset: { $ref: '#/components/schemas/UpdateAssetPayload' }
    SyncRequest:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SyncItem' }, maxItems: 200 }
    SyncOutcome:
      type: string
      enum: [applied, already_reported, rejected]
    SyncResult:
      type: object
      required: [device_created_id, outcome]
      properties:
        device_created_id: { type: string, format: uuid }
        outcome: { $ref: '#/components/schemas/SyncOutcome' }
        record_id:
          {
            type: string,
            format: uuid,
            description: 'The fault, ticket or asset that the item created or changed, or with already_reported the existing fault',
          }
        error: { $ref: '#/components/schemas/SyncError' }
    SyncError:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        field_errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
    SyncResponse:
      type: object
      required: [results, assets, tickets]
      properties:
        results:
          {
            type: array,
            items: { $ref: '#/components/schemas/SyncResult' },
            description: 'In item order. A server failure ends the batch, and the items without a result are to be sent again.',
          }
        assets:
          {
            type: array,
            items: { $ref: '#/components/schemas/Asset' },
            description: The current state of the affected assets,
          }
        tickets:
          {
            type: array,
            items: { $ref: '#/components/schemas/Ticket' },
            description: The current state of the affected tickets that the caller may see,
          }
    EventTopic:
      type: string
      enum: [assets, faults, tickets, cable_faults, claims, bulk_batches, lookups, reports]
    LiveEvent:
      description: 'An invalidation. With the assets topic, bounds encloses the changed assets; without asset_ids and bounds, any asset may have changed.'
      type: object
      required: [topics]
      properties:
        topics: { type: array, items: { $ref: '#/components/schemas/EventTopic' } }
        asset_ids:
          {
            type: array,
            items: { type: string, format: uuid },
            description: 'The changed assets, when there are at most 20',
          }
        bounds: { $ref: '#/components/schemas/Bounds' }
