paths:
  /finance:
    get:
      operationId: listFinanceDays
      summary: Lists a venue's days in a range of at most 366 days, including those not entered
      parameters:
        - $ref: '#/components/parameters/VenueId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: One item per date through today, newest first
          content: { application/json: { schema: { $ref: '#/components/schemas/FinanceDayList' } } }
        default: { $ref: '#/components/responses/Error' }
  /finance/comparison:
    get:
      operationId: compareVenueFinances
      summary: Totals each venue over a range of at most 366 days; owners only
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The venues by descending profit
          content: { application/json: { schema: { $ref: '#/components/schemas/FinanceComparison' } } }
        default: { $ref: '#/components/responses/Error' }
  /finance/{id}:
    get:
      operationId: getFinanceDay
      summary: Returns one day of a venue
      parameters:
        - $ref: '#/components/parameters/FinanceDayId'
      responses:
        '200':
          description: The day
          content: { application/json: { schema: { $ref: '#/components/schemas/FinanceDay' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveFinanceDay
      summary: Replaces a day's revenue and expenses
      description: A stale version gets 409 stale_version, with the current FinanceDay in details.
      parameters:
        - $ref: '#/components/parameters/FinanceDayId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SaveFinanceDayRequest' } } }
      responses:
        '200':
          description: The saved day
          content: { application/json: { schema: { $ref: '#/components/schemas/FinanceDay' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: clearFinanceDay
      summary: Removes a day's revenue and expenses, so that it is not entered
      description: A stale version gets 409 stale_version, with the current FinanceDay in details.
      parameters:
        - $ref: '#/components/parameters/FinanceDayId'
        - { name: version, in: query, required: true, schema: { type: integer } }
      responses:
        '200':
          description: The cleared day
          content: { application/json: { schema: { $ref: '#/components/schemas/FinanceDay' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    FinanceDayId:
      name: id
      in: path
      required: true
      description: The venue's id and the date, joined by an underscore.
      schema: { type: string }
  schemas:
    Expense:
      type: object
      required: [category, amountCents]
      properties:
        category:
          type: string
          description: The key of one of the app's preset categories, such as drinks, or free text.
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' }
        amountCents: { $ref: '#/components/schemas/Cents' }
        note:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: 'max=2000' }
    SaveFinanceDayRequest:
      type: object
      required: [revenueCents, expenses, version]
      properties:
        revenueCents: { $ref: '#/components/schemas/Cents' }
        expenses:
          type: array
          items: { $ref: '#/components/schemas/Expense' }
          x-oapi-codegen-extra-tags: { validate: 'max=100,dive' }
        version: { type: integer, description: The version that was read; 0 creates the day. }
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
        id: { type: string }
        venueId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/Date' }
        isEntered:
          { type: boolean, description: 'False until the day is saved, which differs from zero revenue.' }
        isMissing:
          type: boolean
          description: >-
            The day is not entered, is before today and follows the venue's first entered day. At an inactive
            venue it also precedes the last one.
        version: { type: integer }
        revenueCents: { $ref: '#/components/schemas/Cents' }
        expenses: { type: array, items: { $ref: '#/components/schemas/Expense' } }
        expensesCents: { $ref: '#/components/schemas/Cents' }
        profitCents: { $ref: '#/components/schemas/Cents' }
        laborCostCents: { $ref: '#/components/schemas/Cents' }
        updatedBy: { $ref: '#/components/schemas/Id' }
        updatedByName: { type: string }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    FinanceTotals:
      type: object
      description: Sums over the entered days only, so that labor cost and revenue cover the same days.
      required: [enteredDayCount, missingDayCount, revenueCents, expensesCents, profitCents, laborCostCents]
      properties:
        enteredDayCount: { type: integer }
        missingDayCount: { type: integer, description: The days with isMissing. }
        revenueCents: { $ref: '#/components/schemas/Cents' }
        expensesCents: { $ref: '#/components/schemas/Cents' }
        profitCents: { $ref: '#/components/schemas/Cents' }
        laborCostCents: { $ref: '#/components/schemas/Cents' }
    FinanceDayList:
      type: object
      required: [items, totals]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FinanceDay' } }
        totals: { $ref: '#/components/schemas/FinanceTotals' }
    VenueFinance:
      type: object
      required: [venueId, venueName, totals]
      properties:
        venueId: { $ref: '#/components/schemas/Id' }
        venueName: { type: string }
        totals: { $ref: '#/components/schemas/FinanceTotals' }
    FinanceComparison:
      type: object
      required: [items, totals]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VenueFinance' } }
        totals: { $ref: '#/components/schemas/FinanceTotals' }
