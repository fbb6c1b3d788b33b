# Generated from parts/ by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Tapshift API
  version: 1.0.0
  description: |
    Money is integer cents, durations are minutes, instants are RFC 3339 and dates are YYYY-MM-DD in the
    organization's timezone. Error messages are in the Accept-Language locale. An id outside the caller's
    scope gets 404.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: checkHealth
      summary: Reports that the process is running
      security: []
      responses:
        "200":
          description: Running
        default:
          $ref: "#/components/responses/Error"
  /readyz:
    get:
      operationId: checkReadiness
      summary: Reports that the database answers
      security: []
      responses:
        "200":
          description: Ready
        "503":
          description: The database does not answer
        default:
          $ref: "#/components/responses/Error"
  /auth/login:
    post:
      operationId: signIn
      summary: Starts a session
      description: Wrong credentials get 401 invalid_credentials, and an inactive account gets 403 inactive.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInRequest"
      responses:
        "200":
          description: The session's tokens
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the tokens
      description: An ended session gets 401 session_expired, and an inactive account gets 403 inactive.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenRequest"
      responses:
        "200":
          description: The new tokens
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/logout:
    post:
      operationId: signOut
      summary: Ends a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenRequest"
      responses:
        "204":
          description: Ended
        default:
          $ref: "#/components/responses/Error"
  /auth/forgot:
    post:
      operationId: requestPasswordReset
      summary: E-mails a reset link
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ForgotPasswordRequest"
      responses:
        "204":
          description: The same for a known and an unknown address
        default:
          $ref: "#/components/responses/Error"
  /me/password:
    put:
      operationId: changePassword
      summary: Changes the caller's password and ends their other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChangePasswordRequest"
      responses:
        "204":
          description: Changed
        default:
          $ref: "#/components/responses/Error"
  /shifts/auto-fill:
    post:
      operationId: autoFillWeek
      summary: Assigns a week's unassigned drafts, which stay drafts
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VenueWeekRequest"
      responses:
        "200":
          description: What was assigned, and why the rest was not
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AutoFillResult"
        default:
          $ref: "#/components/responses/Error"
  /shifts/auto-fill/undo:
    post:
      operationId: undoAutoFill
      summary: Unassigns the drafts of an auto-fill that have not changed since
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UndoAutoFillRequest"
      responses:
        "200":
          description: How many were unassigned
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UndoAutoFillResult"
        default:
          $ref: "#/components/responses/Error"
  /me/availability:
    get:
      operationId: getOwnAvailability
      summary: Returns the weekly times when the caller cannot work, and their preferred hours
      responses:
        "200":
          description: The availability
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Availability"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: replaceOwnAvailability
      summary: Replaces the caller's availability
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Availability"
      responses:
        "200":
          description: The stored availability
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Availability"
        default:
          $ref: "#/components/responses/Error"
  /time-entries:
    post:
      operationId: clockIn
      summary: Records the caller's clock-in
      description: |
        A repeated clientId returns the entry of its first request. An entry that was open for 16 hours at
        deviceTime is closed at zero minutes. Refusals: 422 too_far and accuracy_too_low (details is a
        FixMeasurement), 422 venue_closed, device_time_ahead and device_time_expired, 409 already_clocked_in,
        time_already_recorded and payroll_locked.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClockInRequest"
      responses:
        "200":
          description: The entry
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/clock-out:
    post:
      operationId: clockOut
      summary: Records the caller's clock-out
      description: |
        A repeated clientId returns the entry. A fix outside the geofence is accepted and flagged. Refusals:
        422 clock_out_overdue, device_time_ahead and device_time_expired, 409 already_clocked_out,
        time_already_recorded and payroll_locked.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClockOutRequest"
      responses:
        "200":
          description: The entry
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
  /me/clock:
    get:
      operationId: getClockState
      summary: Returns whether the caller is clocked in
      responses:
        "200":
          description: The clock state
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClockState"
        default:
          $ref: "#/components/responses/Error"
  /correction-requests:
    get:
      operationId: listPendingCorrectionRequests
      summary: Lists the pending correction requests that the caller may decide
      parameters:
        - $ref: "#/components/parameters/VenueFilter"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The requests, newest first
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CorrectionRequestList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createCorrectionRequest
      summary: Asks a manager to correct or add one of the caller's entries
      description: entryId or entryClientId names a wrong entry, whose venue then replaces venueId. The request is for a
        missing entry without them, if the entry is voided, or if no entry has entryClientId because its clock-in was
        refused. A new request cancels the pending one for the same entry.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateCorrectionRequest"
      responses:
        "200":
          description: The request
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CorrectionRequest"
        default:
          $ref: "#/components/responses/Error"
  /me/correction-requests:
    get:
      operationId: listOwnCorrectionRequests
      summary: Lists the caller's correction requests
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The requests, newest first
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CorrectionRequestList"
        default:
          $ref: "#/components/responses/Error"
  /correction-requests/{id}:
    get:
      operationId: getCorrectionRequest
      summary: Returns a correction request, to its requester and to the managers of its venue
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The request
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CorrectionRequestDetail"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: decideCorrectionRequest
      summary: Approves or rejects a pending correction request
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DecideCorrectionRequest"
      responses:
        "200":
          description: The request
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CorrectionRequest"
        default:
          $ref: "#/components/responses/Error"
  /correction-requests/{id}/cancel:
    post:
      operationId: cancelCorrectionRequest
      summary: Withdraws the caller's pending correction request
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The request
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CorrectionRequest"
        default:
          $ref: "#/components/responses/Error"
  /me/day-offs:
    get:
      operationId: listOwnDayOffs
      summary: Lists the caller's requests, newest first
      parameters:
        - name: from
          in: query
          description: Omits requests that end before this date.
          schema:
            $ref: "#/components/schemas/Date"
        - name: to
          in: query
          description: Omits requests that start after this date.
          schema:
            $ref: "#/components/schemas/Date"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of requests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DayOffList"
        default:
          $ref: "#/components/responses/Error"
  /day-offs:
    get:
      operationId: listDayOffs
      summary: Lists the requests of the people at the caller's venues, newest first
      parameters:
        - $ref: "#/components/parameters/VenueFilter"
        - name: status
          in: query
          description: Omit for every status.
          schema:
            type: array
            items:
              $ref: "#/components/schemas/DayOffStatus"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of requests
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DayOffList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createDayOff
      summary: Requests at most 30 days off for the caller
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateDayOffRequest"
      responses:
        "201":
          description: The pending request
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DayOff"
        default:
          $ref: "#/components/responses/Error"
  /day-offs/{id}:
    get:
      operationId: getDayOff
      summary: Returns a request to its requester or to a manager of one of their venues
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The request
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DayOff"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateDayOff
      summary: Approves, rejects, cancels or revokes a request
      description: |
        A manager sets a pending request to approved or rejected, and revokes an approved one by setting it to
        cancelled. The requester sets a pending request to cancelled. Any other change gets 409 with the current
        state in details. If the days span the payroll lock, a revocation moves the locked days to a new approved
        request, and an approval gets 422 day_off_partly_locked.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateDayOffRequest"
      responses:
        "200":
          description: The updated request
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DayOff"
        default:
          $ref: "#/components/responses/Error"
  /absences:
    post:
      operationId: recordAbsence
      summary: Records approved days off for an employee, for example after a sick call
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordAbsenceRequest"
      responses:
        "201":
          description: The approved days off
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DayOff"
        default:
          $ref: "#/components/responses/Error"
  /finance:
    get:
      operationId: listFinanceDays
      summary: Lists a venue's days in a range of at most 366 days, including those not entered
      parameters:
        - $ref: "#/components/parameters/VenueId"
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
      responses:
        "200":
          description: One item per date through today, newest first
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FinanceDayList"
        default:
          $ref: "#/components/responses/Error"
  /finance/comparison:
    get:
      operationId: compareVenueFinances
      summary: Totals each venue over a range of at most 366 days; owners only
      parameters:
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
      responses:
        "200":
          description: The venues by descending profit
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FinanceComparison"
        default:
          $ref: "#/components/responses/Error"
  /finance/{id}:
    get:
      operationId: getFinanceDay
      summary: Returns one day of a venue
      parameters:
        - $ref: "#/components/parameters/FinanceDayId"
      responses:
        "200":
          description: The day
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FinanceDay"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: saveFinanceDay
      summary: Replaces a day's revenue and expenses
      description: A stale version gets 409 stale_version, with the current FinanceDay in details.
      parameters:
        - $ref: "#/components/parameters/FinanceDayId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SaveFinanceDayRequest"
      responses:
        "200":
          description: The saved day
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FinanceDay"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: clearFinanceDay
      summary: Removes a day's revenue and expenses, so that it is not entered
      description: A stale version gets 409 stale_version, with the current FinanceDay in details.
      parameters:
        - $ref: "#/components/parameters/FinanceDayId"
        - name: version
          in: query
          required: true
          schema:
            type: integer
      responses:
        "200":
          description: The cleared day
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FinanceDay"
        default:
          $ref: "#/components/responses/Error"
  /reports:
    get:
      operationId: listIssueReports
      summary: Lists the reports of the caller's managed venues
      parameters:
        - $ref: "#/components/parameters/VenueFilter"
        - name: isResolved
          in: query
          description: Omit for every status.
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The reports, newest first
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssueReportList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createIssueReport
      summary: Submits a report with its photos and notifies the venue's managers
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/CreateIssueReportRequest"
      responses:
        "201":
          description: The report; for a repeated clientId, the one created before
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssueReport"
        default:
          $ref: "#/components/responses/Error"
  /me/reports:
    get:
      operationId: listOwnIssueReports
      summary: Lists the caller's reports
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The reports, newest first
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssueReportList"
        default:
          $ref: "#/components/responses/Error"
  /reports/{id}:
    get:
      operationId: getIssueReport
      summary: Returns a report to its author or a manager of its venue
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The report
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssueReport"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateIssueReport
      summary: Changes a report's status or note and notifies its author
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateIssueReportRequest"
      responses:
        "200":
          description: The updated report
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssueReport"
        default:
          $ref: "#/components/responses/Error"
  /reports/{id}/photos/{index}:
    get:
      operationId: getIssueReportPhoto
      summary: Returns a photo to those who may read its report
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: index
          in: path
          required: true
          schema:
            type: integer
      responses:
        "200":
          description: The photo
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /live-board:
    get:
      operationId: getLiveBoard
      summary: Returns who is clocked in, who is late, who missed a shift, and who starts later today
      parameters:
        - $ref: "#/components/parameters/VenueFilter"
      responses:
        "200":
          description: The board
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveBoard"
        default:
          $ref: "#/components/responses/Error"
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's notifications, newest first, in the Accept-Language locale
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationList"
        default:
          $ref: "#/components/responses/Error"
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Counts the caller's unread notifications
      responses:
        "200":
          description: The count
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnreadNotificationCount"
        default:
          $ref: "#/components/responses/Error"
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Marks one of the caller's notifications as read, which cancels its e-mail
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Marked
        default:
          $ref: "#/components/responses/Error"
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      summary: Marks all of the caller's notifications as read
      responses:
        "204":
          description: Marked
        default:
          $ref: "#/components/responses/Error"
  /me/device:
    put:
      operationId: registerDevice
      summary: Registers the device of the caller's session until that session ends
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DeviceRegistration"
      responses:
        "204":
          description: Registered
        default:
          $ref: "#/components/responses/Error"
  /pending-actions:
    get:
      operationId: getPendingActions
      summary: Summarizes the work that waits for the caller as a manager
      parameters:
        - $ref: "#/components/parameters/VenueFilter"
      responses:
        "200":
          description: The summary
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PendingActions"
        default:
          $ref: "#/components/responses/Error"
  /me/shifts:
    get:
      operationId: listOwnShifts
      summary: Lists the caller's published shifts that start in a range of at most 62 days
      parameters:
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
      responses:
        "200":
          description: The shifts in time order
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftSummaryList"
        default:
          $ref: "#/components/responses/Error"
  /hours:
    get:
      operationId: getHoursReport
      summary: Returns hours and cost per employee for a period of at most 366 days
      parameters:
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
        - $ref: "#/components/parameters/VenueFilter"
      responses:
        "200":
          description: The report
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HoursReport"
        default:
          $ref: "#/components/responses/Error"
  /hours/{id}:
    get:
      operationId: getEmployeeHours
      summary: Returns one employee's row with its time entries
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
        - $ref: "#/components/parameters/VenueFilter"
      responses:
        "200":
          description: The employee's hours
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeHours"
        default:
          $ref: "#/components/responses/Error"
  /missed-shifts:
    get:
      operationId: listMissedShifts
      summary: Returns the period's published shifts that ended without hours or an absence, on unlocked dates
      parameters:
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
        - $ref: "#/components/parameters/VenueFilter"
      responses:
        "200":
          description: The missed shifts
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MissedShiftList"
        default:
          $ref: "#/components/responses/Error"
  /me/hours:
    get:
      operationId: getOwnHours
      summary: Returns the caller's hours and time entries at every venue, without money
      parameters:
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
      responses:
        "200":
          description: The caller's hours
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnHours"
        default:
          $ref: "#/components/responses/Error"
  /payroll/sheet:
    get:
      operationId: getPayrollSheet
      summary: Returns the figures to export, through yesterday at the latest
      description: Refused with 409 `payroll_unreviewed`, whose details are a list of UnreviewedItem, or with 409
        `payroll_unreviewed_other_venue` if an item at a venue outside the caller's scope can change the overtime.
      parameters:
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
        - $ref: "#/components/parameters/VenueFilter"
      responses:
        "200":
          description: The sheet
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PayrollSheet"
        default:
          $ref: "#/components/responses/Error"
  /payroll/csv:
    get:
      operationId: exportPayrollCsv
      summary: Returns the payroll sheet as a CSV file in the Accept-Language locale
      description: Refused like getPayrollSheet.
      parameters:
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
        - $ref: "#/components/parameters/VenueFilter"
        - name: layout
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/CsvLayout"
      responses:
        "200":
          description: The file
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CsvFile"
        default:
          $ref: "#/components/responses/Error"
  /payroll/lock:
    post:
      operationId: lockPayroll
      summary: Locks the organization's hours and cost through a past date
      description: Owners only. Refused with 409 `payroll_unreviewed`, like getPayrollSheet.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LockPayrollRequest"
      responses:
        "200":
          description: The organization with its new lock
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organization"
        default:
          $ref: "#/components/responses/Error"
  /payroll/reopen:
    post:
      operationId: reopenPayroll
      summary: Reopens locked dates
      description: Owners only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReopenPayrollRequest"
      responses:
        "200":
          description: The organization with its remaining lock, if any
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organization"
        default:
          $ref: "#/components/responses/Error"
  /me:
    get:
      operationId: getProfile
      summary: Returns the caller with their organization's reference data
      responses:
        "200":
          description: The profile
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateProfile
      summary: Changes the caller's language or notification preferences
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateProfileRequest"
      responses:
        "200":
          description: The updated profile
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/Error"
  /shifts:
    get:
      operationId: getScheduleWeek
      summary: Returns a venue's draft and published shifts of one week, with its employees and planned totals
      parameters:
        - $ref: "#/components/parameters/VenueId"
        - name: week
          in: query
          required: true
          description: The Monday's date.
          schema:
            $ref: "#/components/schemas/Date"
      responses:
        "200":
          description: The week
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScheduleWeek"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createShift
      summary: Adds a draft shift, which may conflict
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateShiftRequest"
      responses:
        "201":
          description: The draft
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shift"
        default:
          $ref: "#/components/responses/Error"
  /shifts/batch:
    post:
      operationId: createShifts
      summary: Adds draft shifts at one venue within 31 days, all or none
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateShiftsRequest"
      responses:
        "201":
          description: The drafts in time order
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftList"
        default:
          $ref: "#/components/responses/Error"
  /shifts/copy:
    post:
      operationId: copyPreviousWeek
      summary: Copies the shifts of the week before `week` as drafts
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VenueWeekRequest"
      responses:
        "200":
          description: What was copied and skipped
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CopyWeekResult"
        default:
          $ref: "#/components/responses/Error"
  /shifts/clear:
    post:
      operationId: clearDrafts
      summary: Deletes draft shifts of a week
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClearDraftsRequest"
      responses:
        "200":
          description: How many were deleted
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClearDraftsResult"
        default:
          $ref: "#/components/responses/Error"
  /shifts/publish:
    post:
      operationId: publishWeek
      summary: Publishes a week's drafts and notifies their employees
      description: While the week has conflicts it returns 409 schedule_conflicts, with their shift ids as details.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VenueWeekRequest"
      responses:
        "200":
          description: What was published
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PublishWeekResult"
        default:
          $ref: "#/components/responses/Error"
  /shifts/{id}:
    get:
      operationId: getShift
      summary: Returns a shift to its venue's managers and, unless it is a draft, to its employee
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The shift
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shift"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateShift
      summary: Edits, moves or reassigns a shift
      description: A change to a published shift applies at once, notifies those affected, and gets 409 if it conflicts.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateShiftRequest"
      responses:
        "200":
          description: The updated shift
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shift"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteDraft
      summary: Deletes a draft shift
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: version
          in: query
          required: true
          schema:
            type: integer
      responses:
        "204":
          description: Deleted
        default:
          $ref: "#/components/responses/Error"
  /shifts/{id}/cancel:
    post:
      operationId: cancelShift
      summary: Cancels a published shift and notifies its employee
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CancelShiftRequest"
      responses:
        "200":
          description: The cancelled shift
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shift"
        default:
          $ref: "#/components/responses/Error"
  /shifts/{id}/candidates:
    get:
      operationId: listShiftCandidates
      summary: Lists the venue's other employees who can take a shift without a conflict
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: Holders of the position first, then by fewest warnings and fewest planned minutes
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftCandidateList"
        default:
          $ref: "#/components/responses/Error"
  /me/claimable-shifts:
    get:
      operationId: listClaimableShifts
      summary: Lists the unassigned and offered shifts of the next 62 days that the caller can work
      responses:
        "200":
          description: The shifts in time order
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClaimableShiftList"
        default:
          $ref: "#/components/responses/Error"
  /shifts/{id}/claim:
    post:
      operationId: claimShift
      summary: Claims an unassigned shift, or accepts a colleague's offer of a shift
      description: The first claim wins and later ones get 409. Repeating one's own claim returns the same transfer.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClaimShiftRequest"
      responses:
        "200":
          description: The transfer; approved if the shift was unassigned and causes no overtime, otherwise pending
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftTransfer"
        default:
          $ref: "#/components/responses/Error"
  /me/shift-transfers:
    get:
      operationId: listOwnShiftTransfers
      summary: Lists the caller's offers and claims, newest first
      parameters:
        - $ref: "#/components/parameters/ShiftTransferStatusFilter"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of transfers
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftTransferList"
        default:
          $ref: "#/components/responses/Error"
  /shift-transfers:
    get:
      operationId: listShiftTransfers
      summary: Lists the transfers at the caller's venues, newest first
      parameters:
        - $ref: "#/components/parameters/VenueFilter"
        - $ref: "#/components/parameters/ShiftTransferStatusFilter"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of transfers
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftTransferList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: offerShift
      summary: Offers one of the caller's published shifts to their colleagues
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OfferShiftRequest"
      responses:
        "201":
          description: The offered transfer
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftTransfer"
        default:
          $ref: "#/components/responses/Error"
  /shift-transfers/{id}:
    get:
      operationId: getShiftTransfer
      summary: Returns a transfer to its two parties, the venue's managers and, while offered, qualified colleagues
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The transfer
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftTransfer"
        default:
          $ref: "#/components/responses/Error"
  /shift-transfers/{id}/decision:
    post:
      operationId: decideShiftTransfer
      summary: Approves or rejects a pending transfer; approval reassigns the shift
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DecideShiftTransferRequest"
      responses:
        "200":
          description: The decided transfer
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftTransfer"
        default:
          $ref: "#/components/responses/Error"
  /shift-transfers/{id}/withdraw:
    post:
      operationId: withdrawShiftTransfer
      summary: Withdraws the caller's offer or claim; an offer whose claim is withdrawn is offered again
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Withdrawn
        default:
          $ref: "#/components/responses/Error"
  /time-entries/manual:
    post:
      operationId: createManualEntry
      summary: Adds a time entry for an employee, also one who has left
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateManualEntryRequest"
      responses:
        "200":
          description: The entry
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/flagged:
    get:
      operationId: listFlaggedEntries
      summary: Lists the entries with review flags that the caller may change
      parameters:
        - $ref: "#/components/parameters/VenueFilter"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The entries, newest first
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FlaggedEntryList"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/employees:
    get:
      operationId: listEntryEmployees
      summary: Lists the people for whom the caller may add an entry at a venue
      parameters:
        - $ref: "#/components/parameters/VenueId"
      responses:
        "200":
          description: The people by name, former employees last
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EntryEmployeeList"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/{id}:
    get:
      operationId: getTimeEntry
      summary: Returns an entry with its history, to its employee and to the managers of its venue
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The entry
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntryDetail"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: correctTimeEntry
      summary: Changes the times of an entry and clears its flags
      description: With clockOutAt, an open entry is closed. Only an open entry may omit it, and then stays open.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CorrectTimeEntryRequest"
      responses:
        "200":
          description: The entry
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/{id}/void:
    post:
      operationId: voidTimeEntry
      summary: Removes an entry from hours and cost, and keeps it on record
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VoidTimeEntryRequest"
      responses:
        "200":
          description: The entry
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/{id}/accept:
    post:
      operationId: acceptTimeEntry
      summary: Clears the flags of an entry without changing its times
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AcceptTimeEntryRequest"
      responses:
        "200":
          description: The entry
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    VenueId:
      name: venueId
      in: query
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    VenueFilter:
      name: venueId
      in: query
      description: Omit for all of the caller's venues.
      schema:
        $ref: "#/components/schemas/Id"
    From:
      name: from
      in: query
      required: true
      schema:
        $ref: "#/components/schemas/Date"
    To:
      name: to
      in: query
      required: true
      description: Inclusive.
      schema:
        $ref: "#/components/schemas/Date"
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor.
      schema:
        type: string
    FinanceDayId:
      name: id
      in: path
      required: true
      description: The venue's id and the date, joined by an underscore.
      schema:
        type: string
    ShiftTransferStatusFilter:
      name: status
      in: query
      description: Omit for every status.
      schema:
        type: array
        items:
          $ref: "#/components/schemas/ShiftTransferStatus"
  responses:
    Error:
      description: A refusal or failure
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ErrorBody"
  schemas:
    Id:
      type: string
      format: uuid
    Date:
      type: string
      format: date
      x-go-type: calendar.Date
      x-go-type-import:
        path: tapshift/backend/internal/calendar
    TimeOfDay:
      type: string
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      x-go-type: calendar.TimeOfDay
      x-go-type-import:
        path: tapshift/backend/internal/calendar
    Instant:
      type: string
      format: date-time
    Cents:
      type: integer
      format: int64
    ErrorBody:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
        message:
          type: string
          description: For the user.
        fields:
          type: object
          description: A message for each invalid request field, by JSON path.
          additionalProperties:
            type: string
          x-go-type-skip-optional-pointer: true
        details:
          description: Depends on code. For stale_version, the item's current state.
    LiveTopic:
      type: string
      description: A group of data that a live event invalidates.
      enum:
        - profile
        - schedule
        - dayOffs
        - timeEntries
        - finance
        - reports
        - notifications
    NotificationRefType:
      type: string
      description: What refId identifies. For scheduleWeek it is the Monday's date, otherwise an id.
      enum:
        - scheduleWeek
        - shift
        - dayOff
        - timeEntry
        - correctionRequest
        - issueReport
        - shiftTransfer
    SignInRequest:
      type: object
      required:
        - email
        - password
      properties:
        email:
          type: string
        password:
          type: string
    RefreshTokenRequest:
      type: object
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
    ForgotPasswordRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          x-oapi-codegen-extra-tags:
            validate: email,max=254
    ChangePasswordRequest:
      type: object
      required:
        - currentPassword
        - newPassword
      properties:
        currentPassword:
          type: string
        newPassword:
          type: string
          description: 8 characters to 72 bytes.
    Tokens:
      type: object
      required:
        - accessToken
        - refreshToken
        - userId
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        userId:
          $ref: "#/components/schemas/Id"
    ShiftVersion:
      type: object
      required:
        - id
        - version
      properties:
        id:
          $ref: "#/components/schemas/Id"
        version:
          type: integer
    AutoFillConstraint:
      type: string
      enum:
        - dayOff
        - unavailable
        - overlap
        - rest
    UnfilledReason:
      type: object
      description: How many employees of the shift's venue and position a constraint excludes.
      required:
        - constraint
        - employeeCount
      properties:
        constraint:
          $ref: "#/components/schemas/AutoFillConstraint"
        employeeCount:
          type: integer
    UnfilledShift:
      type: object
      required:
        - id
        - positionName
        - date
        - startAt
        - endAt
        - reasons
      properties:
        id:
          $ref: "#/components/schemas/Id"
        positionName:
          type: string
        templateName:
          $ref: "#/components/schemas/ShiftTemplateName"
        date:
          $ref: "#/components/schemas/Date"
        startAt:
          $ref: "#/components/schemas/Instant"
        endAt:
          $ref: "#/components/schemas/Instant"
        reasons:
          type: array
          description: Empty if no employee of the venue holds the position.
          items:
            $ref: "#/components/schemas/UnfilledReason"
    AutoFillResult:
      type: object
      required:
        - assigned
        - unfilled
      properties:
        assigned:
          type: array
          items:
            $ref: "#/components/schemas/ShiftVersion"
        unfilled:
          type: array
          items:
            $ref: "#/components/schemas/UnfilledShift"
    UndoAutoFillRequest:
      type: object
      required:
        - venueId
        - week
        - assigned
      properties:
        venueId:
          $ref: "#/components/schemas/Id"
        week:
          $ref: "#/components/schemas/Date"
        assigned:
          type: array
          description: As auto-fill returned it.
          items:
            $ref: "#/components/schemas/ShiftVersion"
    UndoAutoFillResult:
      type: object
      required:
        - unassignedCount
      properties:
        unassignedCount:
          type: integer
    UnavailablePeriod:
      type: object
      description: |
        Recurs weekly. An endTime before startTime is on the next day. Without times it covers the
        shifts that start on the weekday, as a day off does.
      required:
        - weekday
      properties:
        weekday:
          type: integer
          description: 1 is Monday and 7 is Sunday.
          x-oapi-codegen-extra-tags:
            validate: min=1,max=7
        startTime:
          $ref: "#/components/schemas/TimeOfDay"
        endTime:
          $ref: "#/components/schemas/TimeOfDay"
    Availability:
      type: object
      required:
        - unavailablePeriods
      properties:
        unavailablePeriods:
          type: array
          items:
            $ref: "#/components/schemas/UnavailablePeriod"
          x-oapi-codegen-extra-tags:
            validate: max=28,dive
        preferredWeeklyMinutes:
          type: integer
          description: Absent for no preference.
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=60,max=4800
    LocationFix:
      type: object
      required:
        - latitude
        - longitude
        - accuracyM
      properties:
        latitude:
          type: number
          format: double
          x-oapi-codegen-extra-tags:
            validate: min=-90,max=90
        longitude:
          type: number
          format: double
          x-oapi-codegen-extra-tags:
            validate: min=-180,max=180
        accuracyM:
          type: number
          format: double
          x-oapi-codegen-extra-tags:
            validate: min=0,max=100000
        mocked:
          type: boolean
          description: Android reported that a mock location provider made the fix.
          x-go-type-skip-optional-pointer: true
    FixMeasurement:
      type: object
      required:
        - distanceM
        - accuracyM
        - geofenceRadiusM
      properties:
        distanceM:
          type: number
          format: double
        accuracyM:
          type: number
          format: double
        geofenceRadiusM:
          type: integer
    ClockInRequest:
      type: object
      description: deviceTime is when the user clocked in, and sentAt is the device's time at this attempt.
      required:
        - clientId
        - venueId
        - deviceTime
        - sentAt
        - fix
      properties:
        clientId:
          $ref: "#/components/schemas/Id"
        venueId:
          $ref: "#/components/schemas/Id"
        deviceTime:
          $ref: "#/components/schemas/Instant"
        sentAt:
          $ref: "#/components/schemas/Instant"
        fix:
          $ref: "#/components/schemas/LocationFix"
    ClockOutRequest:
      type: object
      description: entryClientId is the clientId of the clock-in that this event ends.
      required:
        - clientId
        - entryClientId
        - deviceTime
        - sentAt
        - fix
      properties:
        clientId:
          $ref: "#/components/schemas/Id"
        entryClientId:
          $ref: "#/components/schemas/Id"
        deviceTime:
          $ref: "#/components/schemas/Instant"
        sentAt:
          $ref: "#/components/schemas/Instant"
        fix:
          $ref: "#/components/schemas/LocationFix"
    ClockState:
      type: object
      required:
        - hasPendingCorrection
      properties:
        openEntry:
          $ref: "#/components/schemas/TimeEntry"
        hasPendingCorrection:
          type: boolean
          description: A correction request for openEntry awaits a decision.
    CorrectionRequestStatus:
      type: string
      enum:
        - pending
        - approved
        - rejected
        - cancelled
    CorrectionDecision:
      type: string
      enum:
        - approved
        - rejected
    CorrectionRequest:
      type: object
      description: A request for a missing entry has no entryId until it is approved.
      required:
        - id
        - userId
        - userName
        - venueId
        - venueName
        - workDate
        - clockInAt
        - clockOutAt
        - reason
        - status
        - comment
        - isPayrollLocked
        - createdAt
      properties:
        id:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        userName:
          type: string
        venueId:
          $ref: "#/components/schemas/Id"
        venueName:
          type: string
        entryId:
          $ref: "#/components/schemas/Id"
        workDate:
          $ref: "#/components/schemas/Date"
        clockInAt:
          $ref: "#/components/schemas/Instant"
        clockOutAt:
          $ref: "#/components/schemas/Instant"
        reason:
          type: string
        status:
          $ref: "#/components/schemas/CorrectionRequestStatus"
        decidedByName:
          type: string
        decidedAt:
          $ref: "#/components/schemas/Instant"
        comment:
          type: string
        isPayrollLocked:
          type: boolean
          description: Approval would change a locked date, so only an owner decides.
        createdAt:
          $ref: "#/components/schemas/Instant"
    CorrectionRequestList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CorrectionRequest"
        nextCursor:
          type: string
    CorrectionRequestDetail:
      type: object
      description: overlappingEntryId is present only if the caller may read that entry.
      required:
        - request
        - hasOverlap
        - canDecide
      properties:
        request:
          $ref: "#/components/schemas/CorrectionRequest"
        entry:
          $ref: "#/components/schemas/TimeEntry"
        hasOverlap:
          type: boolean
          description: The request is pending and its times overlap another entry of the requester.
        overlappingEntryId:
          $ref: "#/components/schemas/Id"
        canDecide:
          type: boolean
    CreateCorrectionRequest:
      type: object
      required:
        - venueId
        - clockInAt
        - clockOutAt
        - reason
      properties:
        clientId:
          $ref: "#/components/schemas/Id"
        venueId:
          $ref: "#/components/schemas/Id"
        entryId:
          $ref: "#/components/schemas/Id"
        entryClientId:
          $ref: "#/components/schemas/Id"
        clockInAt:
          $ref: "#/components/schemas/Instant"
        clockOutAt:
          $ref: "#/components/schemas/Instant"
        reason:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=2000
    DecideCorrectionRequest:
      type: object
      required:
        - status
      properties:
        status:
          $ref: "#/components/schemas/CorrectionDecision"
        comment:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=2000
    DayOffType:
      type: string
      enum:
        - personal
        - sick
        - vacation
    DayOffStatus:
      type: string
      enum:
        - pending
        - approved
        - rejected
        - cancelled
    DayOff:
      type: object
      required:
        - id
        - userId
        - userName
        - venueIds
        - from
        - to
        - type
        - reason
        - status
        - isRecorded
        - comment
        - createdAt
      properties:
        id:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        userName:
          type: string
        venueIds:
          type: array
          description: The requester's current venues.
          items:
            $ref: "#/components/schemas/Id"
        from:
          $ref: "#/components/schemas/Date"
        to:
          $ref: "#/components/schemas/Date"
        type:
          $ref: "#/components/schemas/DayOffType"
        reason:
          type: string
        status:
          $ref: "#/components/schemas/DayOffStatus"
        isRecorded:
          type: boolean
          description: A manager recorded it; the employee did not request it.
        decidedBy:
          $ref: "#/components/schemas/Id"
        decidedByName:
          type: string
        decidedAt:
          $ref: "#/components/schemas/Instant"
        comment:
          type: string
        createdAt:
          $ref: "#/components/schemas/Instant"
        impact:
          $ref: "#/components/schemas/DayOffImpact"
    DayOffImpact:
      type: object
      description: Sent to managers and owners only, for a pending or approved request.
      required:
        - shifts
        - otherVenueShiftCount
        - absentColleagues
      properties:
        shifts:
          type: array
          description: The requester's draft and published shifts on these days at the caller's venues.
          items:
            $ref: "#/components/schemas/ShiftSummary"
        otherVenueShiftCount:
          type: integer
          description: The requester's published shifts on these days at venues that the caller does not manage.
        absentColleagues:
          type: array
          items:
            $ref: "#/components/schemas/AbsentColleague"
    AbsentColleague:
      type: object
      description: Another pending or approved request that shares a day and one of the caller's venues.
      required:
        - dayOffId
        - userId
        - userName
        - from
        - to
        - status
        - sharesPosition
      properties:
        dayOffId:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        userName:
          type: string
        from:
          $ref: "#/components/schemas/Date"
        to:
          $ref: "#/components/schemas/Date"
        status:
          $ref: "#/components/schemas/DayOffStatus"
        sharesPosition:
          type: boolean
    DayOffList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/DayOff"
        nextCursor:
          type: string
    CreateDayOffRequest:
      type: object
      required:
        - from
        - to
        - type
      properties:
        clientId:
          $ref: "#/components/schemas/Id"
        from:
          $ref: "#/components/schemas/Date"
        to:
          $ref: "#/components/schemas/Date"
        type:
          $ref: "#/components/schemas/DayOffType"
        reason:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=2000
    RecordAbsenceRequest:
      type: object
      required:
        - userId
        - from
        - to
        - type
      properties:
        clientId:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        from:
          $ref: "#/components/schemas/Date"
        to:
          $ref: "#/components/schemas/Date"
        type:
          $ref: "#/components/schemas/DayOffType"
        reason:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=2000
    UpdateDayOffRequest:
      type: object
      required:
        - status
      properties:
        status:
          $ref: "#/components/schemas/DayOffStatus"
        comment:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=2000
    Expense:
      type: object
      required:
        - category
        - amountCents
      properties:
        category:
          type: string
          description: The key of one of the app's preset categories, such as drinks, or free text.
          x-oapi-codegen-extra-tags:
            validate: notblank,max=120
        amountCents:
          $ref: "#/components/schemas/Cents"
        note:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=2000
    SaveFinanceDayRequest:
      type: object
      required:
        - revenueCents
        - expenses
        - version
      properties:
        revenueCents:
          $ref: "#/components/schemas/Cents"
        expenses:
          type: array
          items:
            $ref: "#/components/schemas/Expense"
          x-oapi-codegen-extra-tags:
            validate: max=100,dive
        version:
          type: integer
          description: The version that was read; 0 creates the day.
    FinanceDay:
      type: object
      required:
        - id
        - venueId
        - date
        - isEntered
        - isMissing
        - version
        - revenueCents
        - expenses
        - expensesCents
        - profitCents
        - laborCostCents
      properties:
        id:
          type: string
        venueId:
          $ref: "#/components/schemas/Id"
        date:
          $ref: "#/components/schemas/Date"
        isEntered:
          type: boolean
          description: False until the day is saved, which differs from zero revenue.
        isMissing:
          type: boolean
          description: The day is not entered, is before today and follows the venue's first entered day. At an inactive venue it
            also precedes the last one.
        version:
          type: integer
        revenueCents:
          $ref: "#/components/schemas/Cents"
        expenses:
          type: array
          items:
            $ref: "#/components/schemas/Expense"
        expensesCents:
          $ref: "#/components/schemas/Cents"
        profitCents:
          $ref: "#/components/schemas/Cents"
        laborCostCents:
          $ref: "#/components/schemas/Cents"
        updatedBy:
          $ref: "#/components/schemas/Id"
        updatedByName:
          type: string
        updatedAt:
          $ref: "#/components/schemas/Instant"
    FinanceTotals:
      type: object
      description: Sums over the entered days only, so that labor cost and revenue cover the same days.
      required:
        - enteredDayCount
        - missingDayCount
        - revenueCents
        - expensesCents
        - profitCents
        - laborCostCents
      properties:
        enteredDayCount:
          type: integer
        missingDayCount:
          type: integer
          description: The days with isMissing.
        revenueCents:
          $ref: "#/components/schemas/Cents"
        expensesCents:
          $ref: "#/components/schemas/Cents"
        profitCents:
          $ref: "#/components/schemas/Cents"
        laborCostCents:
          $ref: "#/components/schemas/Cents"
    FinanceDayList:
      type: object
      required:
        - items
        - totals
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/FinanceDay"
        totals:
          $ref: "#/components/schemas/FinanceTotals"
    VenueFinance:
      type: object
      required:
        - venueId
        - venueName
        - totals
      properties:
        venueId:
          $ref: "#/components/schemas/Id"
        venueName:
          type: string
        totals:
          $ref: "#/components/schemas/FinanceTotals"
    FinanceComparison:
      type: object
      required:
        - items
        - totals
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/VenueFinance"
        totals:
          $ref: "#/components/schemas/FinanceTotals"
    IssueReportType:
      type: string
      enum:
        - lowStock
        - damage
    IssueReportStatus:
      type: string
      enum:
        - open
        - inProgress
        - resolved
    CreateIssueReportRequest:
      type: object
      required:
        - venueId
        - type
        - title
      properties:
        clientId:
          $ref: "#/components/schemas/Id"
        venueId:
          $ref: "#/components/schemas/Id"
        type:
          $ref: "#/components/schemas/IssueReportType"
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=120
        description:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=2000
        photos:
          type: array
          description: At most 4 JPEG files of at most 5 MiB each.
          items:
            type: string
            format: binary
    UpdateIssueReportRequest:
      type: object
      required:
        - status
      properties:
        status:
          $ref: "#/components/schemas/IssueReportStatus"
        resolutionNote:
          type: string
          description: Omit to keep the current note.
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=2000
    IssueReport:
      type: object
      required:
        - id
        - venueId
        - venueName
        - userId
        - userName
        - type
        - title
        - description
        - photoPaths
        - status
        - resolutionNote
        - createdAt
      properties:
        id:
          $ref: "#/components/schemas/Id"
        clientId:
          $ref: "#/components/schemas/Id"
        venueId:
          $ref: "#/components/schemas/Id"
        venueName:
          type: string
        userId:
          $ref: "#/components/schemas/Id"
        userName:
          type: string
        type:
          $ref: "#/components/schemas/IssueReportType"
        title:
          type: string
        description:
          type: string
        photoPaths:
          type: array
          description: Paths in this API.
          items:
            type: string
        status:
          $ref: "#/components/schemas/IssueReportStatus"
        resolutionNote:
          type: string
        createdAt:
          $ref: "#/components/schemas/Instant"
        updatedByName:
          type: string
          description: The manager who last changed the status or note.
        updatedAt:
          $ref: "#/components/schemas/Instant"
    IssueReportList:
      type: object
      required:
        - items
        - unresolvedCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/IssueReport"
        nextCursor:
          type: string
        unresolvedCount:
          type: integer
          description: Open and in-progress reports on all pages.
    LiveAuthentication:
      type: object
      description: The first and only message from a client of the WebSocket at /live.
      required:
        - accessToken
      properties:
        accessToken:
          type: string
    LiveMessageType:
      type: string
      enum:
        - ready
        - change
        - heartbeat
    LiveMessage:
      type: object
      description: A message from the WebSocket at /live. The close code 4401 means that the token or session is invalid.
      required:
        - type
      properties:
        type:
          $ref: "#/components/schemas/LiveMessageType"
        topics:
          type: array
          description: For the type change, the data to refetch.
          items:
            $ref: "#/components/schemas/LiveTopic"
          x-go-type-skip-optional-pointer: true
    LiveBoardEntry:
      type: object
      description: An open time entry, with the published shift that it covers.
      required:
        - entryId
        - userId
        - userName
        - venueId
        - venueName
        - clockInAt
        - flags
        - isOverdue
      properties:
        entryId:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        userName:
          type: string
        venueId:
          $ref: "#/components/schemas/Id"
        venueName:
          type: string
        clockInAt:
          $ref: "#/components/schemas/Instant"
        shiftId:
          $ref: "#/components/schemas/Id"
        positionName:
          type: string
        flags:
          type: array
          items:
            $ref: "#/components/schemas/ReviewFlag"
        isOverdue:
          type: boolean
          description: Open for 16 hours or more.
    LiveBoardShift:
      type: object
      description: A published shift that no time entry covers.
      required:
        - shiftId
        - userId
        - userName
        - venueId
        - venueName
        - positionName
        - startAt
        - endAt
        - lateMinutes
        - hasDayOff
      properties:
        shiftId:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        userName:
          type: string
        venueId:
          $ref: "#/components/schemas/Id"
        venueName:
          type: string
        positionName:
          type: string
        startAt:
          $ref: "#/components/schemas/Instant"
        endAt:
          $ref: "#/components/schemas/Instant"
        lateMinutes:
          type: integer
          description: Minutes since startAt, at least 1; 0 unless running.
        hasDayOff:
          type: boolean
          description: The employee has an approved absence on the date of the shift.
    LiveBoard:
      type: object
      required:
        - generatedAt
        - working
        - missing
        - upcoming
      properties:
        generatedAt:
          $ref: "#/components/schemas/Instant"
        working:
          type: array
          items:
            $ref: "#/components/schemas/LiveBoardEntry"
        missing:
          type: array
          items:
            $ref: "#/components/schemas/LiveBoardShift"
        missed:
          type: array
          description: Unresolved shifts that ended in the last 48 hours, newest first. Omitted if there are none.
          items:
            $ref: "#/components/schemas/LiveBoardShift"
          x-go-type-skip-optional-pointer: true
        upcoming:
          type: array
          items:
            $ref: "#/components/schemas/LiveBoardShift"
    Notification:
      type: object
      required:
        - id
        - kind
        - refType
        - refId
        - title
        - body
        - read
        - createdAt
      properties:
        id:
          $ref: "#/components/schemas/Id"
        kind:
          type: string
        refType:
          $ref: "#/components/schemas/NotificationRefType"
        refId:
          type: string
        title:
          type: string
        body:
          type: string
        read:
          type: boolean
        createdAt:
          $ref: "#/components/schemas/Instant"
    NotificationList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Notification"
        nextCursor:
          type: string
    UnreadNotificationCount:
      type: object
      required:
        - count
      properties:
        count:
          type: integer
    DeviceRegistration:
      type: object
      required:
        - pushDeviceToken
        - platform
      properties:
        pushDeviceToken:
          type: string
          description: Identifies the installation of the app.
          x-oapi-codegen-extra-tags:
            validate: notblank,max=255
        platform:
          type: string
          description: The operating system, such as ios or android.
          x-oapi-codegen-extra-tags:
            validate: notblank,max=20
    PendingDayOffs:
      type: object
      required:
        - count
      properties:
        count:
          type: integer
        oldestCreatedAt:
          $ref: "#/components/schemas/Instant"
    PendingReports:
      type: object
      required:
        - count
        - titles
      properties:
        count:
          type: integer
        titles:
          type: array
          description: The newest three.
          items:
            type: string
    PendingFlaggedEntries:
      type: object
      required:
        - count
        - flags
      properties:
        count:
          type: integer
        flags:
          type: array
          description: Each flag once.
          items:
            $ref: "#/components/schemas/ReviewFlag"
    PendingCorrections:
      type: object
      required:
        - count
        - userNames
      properties:
        count:
          type: integer
        userNames:
          type: array
          description: At most three.
          items:
            type: string
    UnpublishedWeek:
      type: object
      description: A week at an active venue that is not fully published.
      required:
        - venueId
        - venueName
        - week
        - draftCount
      properties:
        venueId:
          $ref: "#/components/schemas/Id"
        venueName:
          type: string
        week:
          $ref: "#/components/schemas/Date"
        draftCount:
          type: integer
    PendingActions:
      type: object
      required:
        - dayOffs
        - reports
        - flaggedEntries
        - corrections
        - shiftTransferCount
        - unpublishedWeeks
      properties:
        dayOffs:
          $ref: "#/components/schemas/PendingDayOffs"
        reports:
          $ref: "#/components/schemas/PendingReports"
        flaggedEntries:
          $ref: "#/components/schemas/PendingFlaggedEntries"
        corrections:
          $ref: "#/components/schemas/PendingCorrections"
        shiftTransferCount:
          type: integer
          description: Claims that wait for approval.
        unpublishedWeeks:
          type: array
          description: Next week, at each venue that has drafts or no shifts in it.
          items:
            $ref: "#/components/schemas/UnpublishedWeek"
        currentWeekDrafts:
          type: array
          description: This week, at each venue with drafts that have not ended. Omitted if there are none.
          items:
            $ref: "#/components/schemas/UnpublishedWeek"
          x-go-type-skip-optional-pointer: true
    ShiftStatus:
      type: string
      enum:
        - draft
        - published
        - cancelled
    ShiftSummary:
      type: object
      description: A shift as an employee sees it.
      required:
        - id
        - venueId
        - venueName
        - positionId
        - positionName
        - date
        - startAt
        - endAt
        - status
        - note
      properties:
        id:
          $ref: "#/components/schemas/Id"
        venueId:
          $ref: "#/components/schemas/Id"
        venueName:
          type: string
        positionId:
          $ref: "#/components/schemas/Id"
        positionName:
          type: string
        templateName:
          $ref: "#/components/schemas/ShiftTemplateName"
        date:
          $ref: "#/components/schemas/Date"
        startAt:
          $ref: "#/components/schemas/Instant"
        endAt:
          $ref: "#/components/schemas/Instant"
        status:
          $ref: "#/components/schemas/ShiftStatus"
        note:
          type: string
    ShiftSummaryList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ShiftSummary"
    HoursTotals:
      type: object
      description: The sum of the rows.
      required:
        - regularMinutes
        - overtimeMinutes
        - costCents
      properties:
        regularMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        costCents:
          $ref: "#/components/schemas/Cents"
    DayOffCounts:
      type: object
      description: Approved calendar days off within the period.
      required:
        - personal
        - sick
        - vacation
      properties:
        personal:
          type: integer
        sick:
          type: integer
        vacation:
          type: integer
    HoursRow:
      type: object
      required:
        - userId
        - userName
        - active
        - regularMinutes
        - overtimeMinutes
        - costCents
        - hourlyRatesCents
        - daysOff
      properties:
        userId:
          $ref: "#/components/schemas/Id"
        userName:
          type: string
        employeeNumber:
          type: string
        active:
          type: boolean
        regularMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        costCents:
          $ref: "#/components/schemas/Cents"
        hourlyRatesCents:
          type: array
          description: The rates that priced the row's entries, in time order.
          items:
            $ref: "#/components/schemas/Cents"
        daysOff:
          $ref: "#/components/schemas/DayOffCounts"
    UnreviewedItemKind:
      type: string
      enum:
        - openEntry
        - flaggedEntry
        - correctionRequest
    UnreviewedItem:
      type: object
      description: A time entry or correction request that blocks an export and a lock.
      required:
        - kind
        - id
        - userId
        - userName
        - venueName
        - workDate
        - clockInAt
        - flags
      properties:
        kind:
          $ref: "#/components/schemas/UnreviewedItemKind"
        id:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        userName:
          type: string
        venueName:
          type: string
        workDate:
          $ref: "#/components/schemas/Date"
        clockInAt:
          $ref: "#/components/schemas/Instant"
        clockOutAt:
          $ref: "#/components/schemas/Instant"
        flags:
          type: array
          items:
            $ref: "#/components/schemas/ReviewFlag"
    HoursReport:
      type: object
      required:
        - rows
        - totals
        - unreviewedItems
      properties:
        rows:
          type: array
          description: Everyone with hours, days off or unreviewed items in the period, by name.
          items:
            $ref: "#/components/schemas/HoursRow"
        totals:
          $ref: "#/components/schemas/HoursTotals"
        unreviewedItems:
          type: array
          items:
            $ref: "#/components/schemas/UnreviewedItem"
    MissedShiftList:
      type: object
      required:
        - count
        - items
      properties:
        count:
          type: integer
        items:
          type: array
          description: The newest 50.
          items:
            $ref: "#/components/schemas/LiveBoardShift"
    HoursEntry:
      type: object
      description: A time entry with its counted minutes, which are zero while it is open or voided.
      required:
        - entry
        - regularMinutes
        - overtimeMinutes
      properties:
        entry:
          $ref: "#/components/schemas/TimeEntry"
        regularMinutes:
          type: integer
        overtimeMinutes:
          type: integer
    EmployeeHours:
      type: object
      required:
        - row
        - entries
        - pendingRequests
      properties:
        row:
          $ref: "#/components/schemas/HoursRow"
        entries:
          type: array
          items:
            $ref: "#/components/schemas/HoursEntry"
        pendingRequests:
          type: array
          items:
            $ref: "#/components/schemas/UnreviewedItem"
    OwnHours:
      type: object
      required:
        - regularMinutes
        - overtimeMinutes
        - entries
        - pendingRequests
      properties:
        regularMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        entries:
          type: array
          items:
            $ref: "#/components/schemas/HoursEntry"
        pendingRequests:
          type: array
          items:
            $ref: "#/components/schemas/UnreviewedItem"
    PayrollSheet:
      type: object
      required:
        - organization
        - venueNames
        - from
        - to
        - isPartial
        - createdAt
        - rows
        - totals
      properties:
        organization:
          $ref: "#/components/schemas/Organization"
        venueNames:
          type: array
          items:
            type: string
        from:
          $ref: "#/components/schemas/Date"
        to:
          $ref: "#/components/schemas/Date"
        isPartial:
          type: boolean
          description: The requested period has not ended; `to` is yesterday.
        createdAt:
          $ref: "#/components/schemas/Instant"
        rows:
          type: array
          items:
            $ref: "#/components/schemas/HoursRow"
        totals:
          $ref: "#/components/schemas/HoursTotals"
    CsvLayout:
      type: string
      enum:
        - summary
        - entries
    CsvFile:
      type: object
      description: A file inside JSON, because HTTP clients drop a leading byte order mark from a text body.
      required:
        - fileName
        - content
      properties:
        fileName:
          type: string
        content:
          type: string
          description: Save as UTF-8. It starts with a byte order mark.
    LockPayrollRequest:
      type: object
      required:
        - through
      properties:
        through:
          $ref: "#/components/schemas/Date"
    ReopenPayrollRequest:
      type: object
      description: Dates before `from` stay locked. Without `from`, every date is reopened.
      required:
        - reason
      properties:
        from:
          $ref: "#/components/schemas/Date"
        reason:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=2000
    Role:
      type: string
      enum:
        - owner
        - manager
        - staff
    Locale:
      type: string
      enum:
        - en
        - es
        - fr
        - de
        - it
        - pt
        - pl
        - el
    ShiftTemplateName:
      type: string
      enum:
        - morning
        - afternoon
        - evening
        - night
    Organization:
      type: object
      required:
        - id
        - name
        - currency
        - timezone
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        currency:
          type: string
          description: ISO 4217.
        timezone:
          type: string
          description: IANA name.
        payrollLockedThrough:
          $ref: "#/components/schemas/Date"
    Venue:
      type: object
      required:
        - id
        - name
        - latitude
        - longitude
        - geofenceRadiusM
        - active
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
        latitude:
          type: number
          format: double
        longitude:
          type: number
          format: double
        geofenceRadiusM:
          type: integer
        active:
          type: boolean
    Position:
      type: object
      required:
        - id
        - name
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          type: string
    ShiftTemplate:
      type: object
      description: An end earlier than the start is on the next day.
      required:
        - id
        - name
        - start
        - end
      properties:
        id:
          $ref: "#/components/schemas/Id"
        name:
          $ref: "#/components/schemas/ShiftTemplateName"
        start:
          $ref: "#/components/schemas/TimeOfDay"
        end:
          $ref: "#/components/schemas/TimeOfDay"
    Profile:
      type: object
      required:
        - id
        - orgId
        - displayName
        - email
        - role
        - active
        - venueIds
        - positionIds
        - pushEnabled
        - emailEnabled
        - shiftReminderEnabled
        - clockOutReminderEnabled
        - organization
        - venues
        - positions
        - shiftTemplates
      properties:
        id:
          $ref: "#/components/schemas/Id"
        orgId:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        employeeNumber:
          type: string
        locale:
          $ref: "#/components/schemas/Locale"
        active:
          type: boolean
        venueIds:
          type: array
          items:
            $ref: "#/components/schemas/Id"
        positionIds:
          type: array
          items:
            $ref: "#/components/schemas/Id"
        pushEnabled:
          type: boolean
        emailEnabled:
          type: boolean
        shiftReminderEnabled:
          type: boolean
        clockOutReminderEnabled:
          type: boolean
        organization:
          $ref: "#/components/schemas/Organization"
        venues:
          type: array
          description: The caller's venues, inactive ones last. An owner has all.
          items:
            $ref: "#/components/schemas/Venue"
        positions:
          type: array
          description: All positions of the organization.
          items:
            $ref: "#/components/schemas/Position"
        shiftTemplates:
          type: array
          items:
            $ref: "#/components/schemas/ShiftTemplate"
    UpdateProfileRequest:
      type: object
      properties:
        locale:
          $ref: "#/components/schemas/Locale"
        pushEnabled:
          type: boolean
        emailEnabled:
          type: boolean
        shiftReminderEnabled:
          type: boolean
        clockOutReminderEnabled:
          type: boolean
    ShiftConflictType:
      type: string
      description: |
        overlap: another shift at the same venue. busy: a published shift at another venue.
        dayOff: an approved day off. employeeLeft: the employee is inactive or has left the venue.
      enum:
        - overlap
        - busy
        - dayOff
        - employeeLeft
    ShiftConflict:
      type: object
      description: For overlap and busy, startAt and endAt are the other shift's.
      required:
        - type
      properties:
        type:
          $ref: "#/components/schemas/ShiftConflictType"
        startAt:
          $ref: "#/components/schemas/Instant"
        endAt:
          $ref: "#/components/schemas/Instant"
    ShiftWarningType:
      type: string
      enum:
        - overtime
        - shortRest
        - otherVenueDraft
        - pendingDayOff
        - unavailable
    ShiftWarning:
      type: object
      required:
        - type
      properties:
        type:
          $ref: "#/components/schemas/ShiftWarningType"
        durationMinutes:
          type: integer
          description: The length of the overtime or of the rest.
    Shift:
      type: object
      description: |
        A superset of ShiftSummary. Only the venue's managers receive conflicts and warnings. skippedStartTime and
        skippedEndTime hold the time as it was entered, and are present only if a DST change skipped it.
      required:
        - id
        - venueId
        - venueName
        - positionId
        - positionName
        - date
        - startAt
        - endAt
        - status
        - note
        - version
        - conflicts
        - warnings
      properties:
        id:
          $ref: "#/components/schemas/Id"
        clientId:
          $ref: "#/components/schemas/Id"
        venueId:
          $ref: "#/components/schemas/Id"
        venueName:
          type: string
        userId:
          $ref: "#/components/schemas/Id"
        userName:
          type: string
          description: Absent, like userId, for an unassigned shift.
        positionId:
          $ref: "#/components/schemas/Id"
        positionName:
          type: string
        templateId:
          $ref: "#/components/schemas/Id"
        templateName:
          $ref: "#/components/schemas/ShiftTemplateName"
        date:
          $ref: "#/components/schemas/Date"
        startAt:
          $ref: "#/components/schemas/Instant"
        endAt:
          $ref: "#/components/schemas/Instant"
        skippedStartTime:
          $ref: "#/components/schemas/TimeOfDay"
        skippedEndTime:
          $ref: "#/components/schemas/TimeOfDay"
        status:
          $ref: "#/components/schemas/ShiftStatus"
        note:
          type: string
        version:
          type: integer
        conflicts:
          type: array
          items:
            $ref: "#/components/schemas/ShiftConflict"
        warnings:
          type: array
          items:
            $ref: "#/components/schemas/ShiftWarning"
    ShiftList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Shift"
    ScheduleDayOff:
      type: object
      description: An approved or pending day-off request. Both dates are inclusive.
      required:
        - from
        - to
        - isApproved
      properties:
        from:
          $ref: "#/components/schemas/Date"
        to:
          $ref: "#/components/schemas/Date"
        isApproved:
          type: boolean
    BusyPeriod:
      type: object
      description: The times of a draft or published shift at another venue.
      required:
        - date
        - startAt
        - endAt
      properties:
        date:
          $ref: "#/components/schemas/Date"
        startAt:
          $ref: "#/components/schemas/Instant"
        endAt:
          $ref: "#/components/schemas/Instant"
    ScheduleEmployee:
      type: object
      required:
        - id
        - displayName
        - isSchedulable
        - positionIds
        - plannedMinutes
        - overtimeMinutes
        - dayOffs
        - busyPeriods
      properties:
        id:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        isSchedulable:
          type: boolean
          description: False for someone who has left but has shifts in the week.
        positionIds:
          type: array
          description: The positions held, the most worked in the previous eight weeks first.
          items:
            $ref: "#/components/schemas/Id"
        plannedMinutes:
          type: integer
          description: At all venues.
        overtimeMinutes:
          type: integer
          description: The part of plannedMinutes above the weekly threshold.
        dayOffs:
          type: array
          items:
            $ref: "#/components/schemas/ScheduleDayOff"
        busyPeriods:
          type: array
          items:
            $ref: "#/components/schemas/BusyPeriod"
        availability:
          $ref: "#/components/schemas/Availability"
    ScheduleTotals:
      type: object
      description: The venue's assigned shifts, priced like worked hours.
      required:
        - plannedMinutes
        - overtimeMinutes
        - costCents
      properties:
        plannedMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        costCents:
          $ref: "#/components/schemas/Cents"
    ScheduleWeek:
      type: object
      required:
        - items
        - employees
        - totals
        - previousWeekShiftCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Shift"
        employees:
          type: array
          items:
            $ref: "#/components/schemas/ScheduleEmployee"
        totals:
          $ref: "#/components/schemas/ScheduleTotals"
        previousWeekShiftCount:
          type: integer
    CreateShiftRequest:
      type: object
      description: |
        Give templateId, or startTime and endTime; an endTime before startTime is on the next day.
        Omit userId for an unassigned shift.
      required:
        - venueId
        - positionId
        - date
      properties:
        clientId:
          $ref: "#/components/schemas/Id"
        venueId:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        positionId:
          $ref: "#/components/schemas/Id"
        date:
          $ref: "#/components/schemas/Date"
        templateId:
          $ref: "#/components/schemas/Id"
        startTime:
          $ref: "#/components/schemas/TimeOfDay"
        endTime:
          $ref: "#/components/schemas/TimeOfDay"
        note:
          type: string
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=2000
    CreateShiftsRequest:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CreateShiftRequest"
          x-oapi-codegen-extra-tags:
            validate: min=1,max=1000,dive
    UpdateShiftRequest:
      type: object
      description: Omitted fields keep their values.
      required:
        - version
      properties:
        version:
          type: integer
        userId:
          $ref: "#/components/schemas/Id"
        unassign:
          type: boolean
          description: Removes the employee. Not allowed with userId.
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: excluded_with=UserID
        positionId:
          $ref: "#/components/schemas/Id"
        date:
          $ref: "#/components/schemas/Date"
        templateId:
          $ref: "#/components/schemas/Id"
        startTime:
          $ref: "#/components/schemas/TimeOfDay"
        endTime:
          $ref: "#/components/schemas/TimeOfDay"
        note:
          type: string
          x-oapi-codegen-extra-tags:
            validate: omitempty,max=2000
    CancelShiftRequest:
      type: object
      required:
        - version
      properties:
        version:
          type: integer
    VenueWeekRequest:
      type: object
      description: week is the Monday's date.
      required:
        - venueId
        - week
      properties:
        venueId:
          $ref: "#/components/schemas/Id"
        week:
          $ref: "#/components/schemas/Date"
    ClearDraftsRequest:
      type: object
      required:
        - venueId
        - week
      properties:
        venueId:
          $ref: "#/components/schemas/Id"
        week:
          $ref: "#/components/schemas/Date"
        shiftIds:
          type: array
          description: Omit for all of the week's drafts. An id that is not one of them is ignored.
          items:
            $ref: "#/components/schemas/Id"
    ClearDraftsResult:
      type: object
      required:
        - deletedCount
      properties:
        deletedCount:
          type: integer
    CopyWeekResult:
      type: object
      required:
        - shiftIds
        - unassignedCount
        - formerEmployeeNames
        - cancelledCount
        - alreadyPresentCount
        - invalidLengthCount
      properties:
        shiftIds:
          type: array
          description: The new drafts.
          items:
            $ref: "#/components/schemas/Id"
        unassignedCount:
          type: integer
          description: New drafts that are unassigned because their employee left.
        formerEmployeeNames:
          type: array
          items:
            type: string
        cancelledCount:
          type: integer
          description: Skipped.
        alreadyPresentCount:
          type: integer
          description: Skipped.
        invalidLengthCount:
          type: integer
          description: Skipped because a DST change takes them outside 1 to 16 h.
    PublishWeekResult:
      type: object
      required:
        - publishedCount
        - notifiedCount
      properties:
        publishedCount:
          type: integer
        notifiedCount:
          type: integer
    ShiftCandidate:
      type: object
      required:
        - userId
        - displayName
        - holdsPosition
        - plannedMinutes
        - warnings
      properties:
        userId:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        holdsPosition:
          type: boolean
        plannedMinutes:
          type: integer
          description: In the week of the shift at all venues, without the shift.
        warnings:
          type: array
          items:
            $ref: "#/components/schemas/ShiftWarning"
    ShiftCandidateList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ShiftCandidate"
    ShiftTransferStatus:
      type: string
      description: |
        offered waits for a colleague and pending for a manager. Both become expired when the shift is edited,
        reassigned or cancelled, or starts.
      enum:
        - offered
        - pending
        - approved
        - rejected
        - cancelled
        - expired
    ShiftTransfer:
      type: object
      description: An offer of a shift, or without fromUserId a claim of an unassigned shift.
      required:
        - id
        - shift
        - shiftVersion
        - status
        - note
        - comment
        - createdAt
      properties:
        id:
          $ref: "#/components/schemas/Id"
        shift:
          $ref: "#/components/schemas/ShiftSummary"
        shiftVersion:
          type: integer
        fromUserId:
          $ref: "#/components/schemas/Id"
        fromUserName:
          type: string
        toUserId:
          $ref: "#/components/schemas/Id"
        toUserName:
          type: string
        status:
          $ref: "#/components/schemas/ShiftTransferStatus"
        note:
          type: string
        decidedBy:
          $ref: "#/components/schemas/Id"
        decidedByName:
          type: string
        comment:
          type: string
        createdAt:
          $ref: "#/components/schemas/Instant"
        impact:
          $ref: "#/components/schemas/ShiftTransferImpact"
    ShiftTransferImpact:
      type: object
      description: What approval would do. Sent to the venue's managers only, for a pending transfer.
      required:
        - plannedMinutes
        - addedOvertimeMinutes
        - removedOvertimeMinutes
        - hasConflict
        - hasShortRest
      properties:
        plannedMinutes:
          type: integer
          description: The recipient's week with this shift.
        addedOvertimeMinutes:
          type: integer
          description: For the recipient.
        removedOvertimeMinutes:
          type: integer
          description: For the employee who offers the shift.
        hasConflict:
          type: boolean
          description: The recipient can no longer work the shift.
        hasShortRest:
          type: boolean
    ShiftTransferList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ShiftTransfer"
        nextCursor:
          type: string
    ClaimableShift:
      type: object
      required:
        - shift
        - shiftVersion
        - causesOvertime
      properties:
        shift:
          $ref: "#/components/schemas/ShiftSummary"
        shiftVersion:
          type: integer
        offeredByName:
          type: string
          description: Absent for an unassigned shift.
        offerNote:
          type: string
        causesOvertime:
          type: boolean
    ClaimableShiftList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ClaimableShift"
    ClaimShiftRequest:
      type: object
      required:
        - version
      properties:
        version:
          type: integer
          description: The shiftVersion that the caller saw.
    OfferShiftRequest:
      type: object
      required:
        - shiftId
      properties:
        clientId:
          $ref: "#/components/schemas/Id"
        shiftId:
          $ref: "#/components/schemas/Id"
        note:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=2000
    DecideShiftTransferRequest:
      type: object
      required:
        - isApproved
        - toUserId
      properties:
        isApproved:
          type: boolean
        toUserId:
          description: The recipient that the caller saw. Another one gets 409.
          allOf:
            - $ref: "#/components/schemas/Id"
        comment:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=2000
    TimeEntryStatus:
      type: string
      enum:
        - open
        - closed
        - corrected
        - voided
    ReviewFlag:
      type: string
      enum:
        - offSite
        - missedClockOut
        - lateClockOut
        - clockSkew
        - mockLocation
    TimeEntry:
      type: object
      required:
        - id
        - clientId
        - userId
        - userName
        - venueId
        - venueName
        - workDate
        - clockInAt
        - status
        - flags
        - correctionReason
        - version
      properties:
        id:
          $ref: "#/components/schemas/Id"
        clientId:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        userName:
          type: string
        venueId:
          $ref: "#/components/schemas/Id"
        venueName:
          type: string
        shiftId:
          $ref: "#/components/schemas/Id"
        shiftStartAt:
          $ref: "#/components/schemas/Instant"
        shiftEndAt:
          $ref: "#/components/schemas/Instant"
        positionName:
          type: string
        workDate:
          $ref: "#/components/schemas/Date"
        clockInAt:
          $ref: "#/components/schemas/Instant"
        clockInDistanceM:
          type: number
          format: double
        clockInAccuracyM:
          type: number
          format: double
        clockInSyncedAt:
          $ref: "#/components/schemas/Instant"
        clockOutAt:
          $ref: "#/components/schemas/Instant"
        clockOutDistanceM:
          type: number
          format: double
        clockOutAccuracyM:
          type: number
          format: double
        clockOutSyncedAt:
          $ref: "#/components/schemas/Instant"
        status:
          $ref: "#/components/schemas/TimeEntryStatus"
        flags:
          type: array
          description: The flags that no manager has cleared yet.
          items:
            $ref: "#/components/schemas/ReviewFlag"
        correctedBy:
          $ref: "#/components/schemas/Id"
        correctionReason:
          type: string
        version:
          type: integer
    FlaggedEntryList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TimeEntry"
        nextCursor:
          type: string
    TimeEntryAction:
      type: string
      enum:
        - clockIn
        - clockOut
        - flagOverdue
        - closeOverdue
        - add
        - close
        - correct
        - void
        - accept
    TimeEntrySnapshot:
      type: object
      description: One version of an entry.
      required:
        - clockInAt
        - status
        - flags
      properties:
        clockInAt:
          $ref: "#/components/schemas/Instant"
        clockOutAt:
          $ref: "#/components/schemas/Instant"
        status:
          $ref: "#/components/schemas/TimeEntryStatus"
        flags:
          type: array
          items:
            $ref: "#/components/schemas/ReviewFlag"
    TimeEntryChange:
      type: object
      required:
        - action
        - reason
        - after
        - createdAt
      properties:
        action:
          $ref: "#/components/schemas/TimeEntryAction"
        actorName:
          type: string
          description: Absent for a background job.
        reason:
          type: string
        before:
          $ref: "#/components/schemas/TimeEntrySnapshot"
        after:
          $ref: "#/components/schemas/TimeEntrySnapshot"
        createdAt:
          $ref: "#/components/schemas/Instant"
    TimeEntryDetail:
      type: object
      required:
        - entry
        - history
        - isPayrollLocked
        - canChange
      properties:
        entry:
          $ref: "#/components/schemas/TimeEntry"
        history:
          type: array
          description: Every change, oldest first.
          items:
            $ref: "#/components/schemas/TimeEntryChange"
        pendingRequest:
          $ref: "#/components/schemas/CorrectionRequest"
        isPayrollLocked:
          type: boolean
        canChange:
          type: boolean
          description: Whether the caller may correct, void or accept the entry now.
    EntryEmployee:
      type: object
      required:
        - id
        - displayName
        - isFormer
      properties:
        id:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        isFormer:
          type: boolean
          description: Deactivated, or no longer assigned to the venue.
    EntryEmployeeList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/EntryEmployee"
    CreateManualEntryRequest:
      type: object
      required:
        - userId
        - venueId
        - clockInAt
        - clockOutAt
        - reason
      properties:
        clientId:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        venueId:
          $ref: "#/components/schemas/Id"
        clockInAt:
          $ref: "#/components/schemas/Instant"
        clockOutAt:
          $ref: "#/components/schemas/Instant"
        reason:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=2000
    CorrectTimeEntryRequest:
      type: object
      required:
        - clockInAt
        - reason
        - version
      properties:
        clockInAt:
          $ref: "#/components/schemas/Instant"
        clockOutAt:
          $ref: "#/components/schemas/Instant"
        reason:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=2000
        version:
          type: integer
    VoidTimeEntryRequest:
      type: object
      required:
        - reason
        - version
      properties:
        reason:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=2000
        version:
          type: integer
    AcceptTimeEntryRequest:
      type: object
      required:
        - version
      properties:
        version:
          type: integer
