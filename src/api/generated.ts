import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "addresses",
  "appraisal",
  "bill_reading",
  "ai_jobs",
  "listing_drafts",
  "renovation",
  "alerts",
  "accounts",
  "chats",
  "sales",
  "visits",
  "cities",
  "coins",
  "billing",
  "buyers",
  "core",
  "homes",
  "expenses",
  "vault",
  "listings",
  "market",
  "maps",
  "market_pulse",
  "account_data",
  "moderation",
  "neighbourhoods",
  "passports",
  "price_checks",
  "taxes",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      searchAddresses: build.query<
        SearchAddressesApiResponse,
        SearchAddressesApiArg
      >({
        query: (queryArg) => ({
          url: `/addresses`,
          params: {
            query: queryArg.query,
          },
        }),
        providesTags: ["addresses"],
      }),
      findNearestAddress: build.query<
        FindNearestAddressApiResponse,
        FindNearestAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/addresses/nearest`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["addresses"],
      }),
      startAppraisal: build.mutation<
        StartAppraisalApiResponse,
        StartAppraisalApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/appraisal`,
          method: "POST",
          body: queryArg.jobRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["appraisal"],
      }),
      getAppraisalAccuracy: build.query<
        GetAppraisalAccuracyApiResponse,
        GetAppraisalAccuracyApiArg
      >({
        query: () => ({ url: `/ai/appraisal/accuracy` }),
        providesTags: ["appraisal"],
      }),
      startBillReading: build.mutation<
        StartBillReadingApiResponse,
        StartBillReadingApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/bill`,
          method: "POST",
          body: queryArg.fileJobRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["bill_reading"],
      }),
      listAiJobs: build.query<ListAiJobsApiResponse, ListAiJobsApiArg>({
        query: (queryArg) => ({
          url: `/ai/jobs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["ai_jobs"],
      }),
      getAiJob: build.query<GetAiJobApiResponse, GetAiJobApiArg>({
        query: (queryArg) => ({ url: `/ai/jobs/${queryArg.jobId}` }),
        providesTags: ["ai_jobs"],
      }),
      acknowledgeAiJob: build.mutation<
        AcknowledgeAiJobApiResponse,
        AcknowledgeAiJobApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/jobs/${queryArg.jobId}/acknowledge`,
          method: "POST",
        }),
        invalidatesTags: ["ai_jobs"],
      }),
      startListingDraft: build.mutation<
        StartListingDraftApiResponse,
        StartListingDraftApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/listing`,
          method: "POST",
          body: queryArg.listingDraftRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["listing_drafts"],
      }),
      startRenovationQuote: build.mutation<
        StartRenovationQuoteApiResponse,
        StartRenovationQuoteApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/renovation`,
          method: "POST",
          body: queryArg.renovationRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["renovation"],
      }),
      listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
        query: (queryArg) => ({
          url: `/alerts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["alerts"],
      }),
      markAllAlertsRead: build.mutation<
        MarkAllAlertsReadApiResponse,
        MarkAllAlertsReadApiArg
      >({
        query: () => ({ url: `/alerts/read`, method: "POST" }),
        invalidatesTags: ["alerts"],
      }),
      markAlertRead: build.mutation<
        MarkAlertReadApiResponse,
        MarkAlertReadApiArg
      >({
        query: (queryArg) => ({
          url: `/alerts/${queryArg.alertId}/read`,
          method: "POST",
        }),
        invalidatesTags: ["alerts"],
      }),
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.signInCodeRequest,
        }),
        invalidatesTags: ["accounts"],
      }),
      getSignInMethods: build.query<
        GetSignInMethodsApiResponse,
        GetSignInMethodsApiArg
      >({
        query: () => ({ url: `/auth/methods` }),
        providesTags: ["accounts"],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: () => ({ url: `/auth/refresh`, method: "POST" }),
        invalidatesTags: ["accounts"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["accounts"],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.verifyCodeRequest,
        }),
        invalidatesTags: ["accounts"],
      }),
      listChats: build.query<ListChatsApiResponse, ListChatsApiArg>({
        query: (queryArg) => ({
          url: `/chats`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["chats"],
      }),
      openChat: build.mutation<OpenChatApiResponse, OpenChatApiArg>({
        query: (queryArg) => ({
          url: `/chats`,
          method: "POST",
          body: queryArg.openChatRequest,
        }),
        invalidatesTags: ["chats"],
      }),
      getChat: build.query<GetChatApiResponse, GetChatApiArg>({
        query: (queryArg) => ({ url: `/chats/${queryArg.threadId}` }),
        providesTags: ["chats"],
      }),
      unblockCounterpart: build.mutation<
        UnblockCounterpartApiResponse,
        UnblockCounterpartApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/block`,
          method: "DELETE",
        }),
        invalidatesTags: ["chats"],
      }),
      blockCounterpart: build.mutation<
        BlockCounterpartApiResponse,
        BlockCounterpartApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/block`,
          method: "PUT",
        }),
        invalidatesTags: ["chats"],
      }),
      listChatMessages: build.query<
        ListChatMessagesApiResponse,
        ListChatMessagesApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            after: queryArg.after,
          },
        }),
        providesTags: ["chats"],
      }),
      sendChatMessage: build.mutation<
        SendChatMessageApiResponse,
        SendChatMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/messages`,
          method: "POST",
          body: queryArg.sendMessageRequest,
        }),
        invalidatesTags: ["chats"],
      }),
      getNegotiation: build.query<
        GetNegotiationApiResponse,
        GetNegotiationApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/negotiation`,
        }),
        providesTags: ["sales"],
      }),
      createOffer: build.mutation<CreateOfferApiResponse, CreateOfferApiArg>({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/offers`,
          method: "POST",
          body: queryArg.createOfferRequest,
        }),
        invalidatesTags: ["sales"],
      }),
      acceptOffer: build.mutation<AcceptOfferApiResponse, AcceptOfferApiArg>({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/offers/${queryArg.offerId}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["sales"],
      }),
      declineOffer: build.mutation<DeclineOfferApiResponse, DeclineOfferApiArg>(
        {
          query: (queryArg) => ({
            url: `/chats/${queryArg.threadId}/offers/${queryArg.offerId}/decline`,
            method: "POST",
          }),
          invalidatesTags: ["sales"],
        },
      ),
      withdrawOffer: build.mutation<
        WithdrawOfferApiResponse,
        WithdrawOfferApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/offers/${queryArg.offerId}/withdraw`,
          method: "POST",
        }),
        invalidatesTags: ["sales"],
      }),
      markChatRead: build.mutation<MarkChatReadApiResponse, MarkChatReadApiArg>(
        {
          query: (queryArg) => ({
            url: `/chats/${queryArg.threadId}/read`,
            method: "POST",
            body: queryArg.markChatReadRequest,
          }),
          invalidatesTags: ["chats"],
        },
      ),
      cancelSale: build.mutation<CancelSaleApiResponse, CancelSaleApiArg>({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/sales/${queryArg.saleId}/cancel`,
          method: "POST",
          body: queryArg.cancelSaleRequest,
        }),
        invalidatesTags: ["sales"],
      }),
      setSaleChecklistItem: build.mutation<
        SetSaleChecklistItemApiResponse,
        SetSaleChecklistItemApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/sales/${queryArg.saleId}/checklist`,
          method: "PUT",
          body: queryArg.checklistItemRequest,
        }),
        invalidatesTags: ["sales"],
      }),
      setSaleStepConfirmation: build.mutation<
        SetSaleStepConfirmationApiResponse,
        SetSaleStepConfirmationApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/sales/${queryArg.saleId}/confirmation`,
          method: "PUT",
          body: queryArg.saleStepConfirmationRequest,
        }),
        invalidatesTags: ["sales"],
      }),
      updateSaleStep: build.mutation<
        UpdateSaleStepApiResponse,
        UpdateSaleStepApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/sales/${queryArg.saleId}/step`,
          method: "PATCH",
          body: queryArg.updateSaleStepRequest,
        }),
        invalidatesTags: ["sales"],
      }),
      listVisits: build.query<ListVisitsApiResponse, ListVisitsApiArg>({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/visits`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["visits"],
      }),
      proposeVisit: build.mutation<ProposeVisitApiResponse, ProposeVisitApiArg>(
        {
          query: (queryArg) => ({
            url: `/chats/${queryArg.threadId}/visits`,
            method: "POST",
            body: queryArg.proposeVisitRequest,
          }),
          invalidatesTags: ["visits"],
        },
      ),
      cancelVisit: build.mutation<CancelVisitApiResponse, CancelVisitApiArg>({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/visits/${queryArg.visitId}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["visits"],
      }),
      confirmVisit: build.mutation<ConfirmVisitApiResponse, ConfirmVisitApiArg>(
        {
          query: (queryArg) => ({
            url: `/chats/${queryArg.threadId}/visits/${queryArg.visitId}/confirm`,
            method: "POST",
            body: queryArg.confirmVisitRequest,
          }),
          invalidatesTags: ["visits"],
        },
      ),
      rescheduleVisit: build.mutation<
        RescheduleVisitApiResponse,
        RescheduleVisitApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/${queryArg.threadId}/visits/${queryArg.visitId}/reschedule`,
          method: "POST",
          body: queryArg.proposeVisitRequest,
        }),
        invalidatesTags: ["visits"],
      }),
      listCities: build.query<ListCitiesApiResponse, ListCitiesApiArg>({
        query: () => ({ url: `/cities` }),
        providesTags: ["cities"],
      }),
      getWallet: build.query<GetWalletApiResponse, GetWalletApiArg>({
        query: () => ({ url: `/coins` }),
        providesTags: ["coins"],
      }),
      listCoinPacks: build.query<ListCoinPacksApiResponse, ListCoinPacksApiArg>(
        {
          query: () => ({ url: `/coins/packs` }),
          providesTags: ["billing"],
        },
      ),
      redeemPurchase: build.mutation<
        RedeemPurchaseApiResponse,
        RedeemPurchaseApiArg
      >({
        query: (queryArg) => ({
          url: `/coins/purchases`,
          method: "POST",
          body: queryArg.purchaseRequest,
        }),
        invalidatesTags: ["billing"],
      }),
      listCoinTransactions: build.query<
        ListCoinTransactionsApiResponse,
        ListCoinTransactionsApiArg
      >({
        query: (queryArg) => ({
          url: `/coins/transactions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["coins"],
      }),
      listFavourites: build.query<
        ListFavouritesApiResponse,
        ListFavouritesApiArg
      >({
        query: (queryArg) => ({
          url: `/favourites`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["buyers"],
      }),
      createFavourite: build.mutation<
        CreateFavouriteApiResponse,
        CreateFavouriteApiArg
      >({
        query: (queryArg) => ({
          url: `/favourites`,
          method: "POST",
          body: queryArg.createFavouriteRequest,
        }),
        invalidatesTags: ["buyers"],
      }),
      deleteFavourite: build.mutation<
        DeleteFavouriteApiResponse,
        DeleteFavouriteApiArg
      >({
        query: (queryArg) => ({
          url: `/favourites/${queryArg.listingId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["buyers"],
      }),
      updateFavourite: build.mutation<
        UpdateFavouriteApiResponse,
        UpdateFavouriteApiArg
      >({
        query: (queryArg) => ({
          url: `/favourites/${queryArg.listingId}`,
          method: "PATCH",
          body: queryArg.updateFavouriteRequest,
        }),
        invalidatesTags: ["buyers"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["core"],
      }),
      listHomes: build.query<ListHomesApiResponse, ListHomesApiArg>({
        query: (queryArg) => ({
          url: `/homes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["homes"],
      }),
      createHome: build.mutation<CreateHomeApiResponse, CreateHomeApiArg>({
        query: (queryArg) => ({
          url: `/homes`,
          method: "POST",
          body: queryArg.createHomeRequest,
        }),
        invalidatesTags: ["homes"],
      }),
      deleteHome: build.mutation<DeleteHomeApiResponse, DeleteHomeApiArg>({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["homes"],
      }),
      getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
        query: (queryArg) => ({ url: `/homes/${queryArg.homeId}` }),
        providesTags: ["homes"],
      }),
      updateHome: build.mutation<UpdateHomeApiResponse, UpdateHomeApiArg>({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}`,
          method: "PATCH",
          body: queryArg.updateHomeRequest,
        }),
        invalidatesTags: ["homes"],
      }),
      listAppraisals: build.query<
        ListAppraisalsApiResponse,
        ListAppraisalsApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/appraisals`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["appraisal"],
      }),
      listBills: build.query<ListBillsApiResponse, ListBillsApiArg>({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/bills`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["expenses"],
      }),
      createBill: build.mutation<CreateBillApiResponse, CreateBillApiArg>({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/bills`,
          method: "POST",
          body: queryArg.createBillRequest,
        }),
        invalidatesTags: ["expenses"],
      }),
      deleteBill: build.mutation<DeleteBillApiResponse, DeleteBillApiArg>({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/bills/${queryArg.billId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["expenses"],
      }),
      updateBill: build.mutation<UpdateBillApiResponse, UpdateBillApiArg>({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/bills/${queryArg.billId}`,
          method: "PATCH",
          body: queryArg.updateBillRequest,
        }),
        invalidatesTags: ["expenses"],
      }),
      countComparables: build.query<
        CountComparablesApiResponse,
        CountComparablesApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/comparables/count`,
        }),
        providesTags: ["appraisal"],
      }),
      removeHomeCover: build.mutation<
        RemoveHomeCoverApiResponse,
        RemoveHomeCoverApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/cover`,
          method: "DELETE",
        }),
        invalidatesTags: ["homes"],
      }),
      replaceHomeCover: build.mutation<
        ReplaceHomeCoverApiResponse,
        ReplaceHomeCoverApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/cover`,
          method: "PUT",
          body: queryArg.photoUploadForm,
        }),
        invalidatesTags: ["homes"],
      }),
      listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>(
        {
          query: (queryArg) => ({
            url: `/homes/${queryArg.homeId}/documents`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["vault"],
        },
      ),
      createDocument: build.mutation<
        CreateDocumentApiResponse,
        CreateDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/documents`,
          method: "POST",
          body: queryArg.createDocumentRequest,
        }),
        invalidatesTags: ["vault"],
      }),
      deleteDocument: build.mutation<
        DeleteDocumentApiResponse,
        DeleteDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/documents/${queryArg.documentId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["vault"],
      }),
      updateDocument: build.mutation<
        UpdateDocumentApiResponse,
        UpdateDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/documents/${queryArg.documentId}`,
          method: "PATCH",
          body: queryArg.updateDocumentRequest,
        }),
        invalidatesTags: ["vault"],
      }),
      getDocumentContent: build.query<
        GetDocumentContentApiResponse,
        GetDocumentContentApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/documents/${queryArg.documentId}/content`,
        }),
        providesTags: ["vault"],
      }),
      uploadDocumentContent: build.mutation<
        UploadDocumentContentApiResponse,
        UploadDocumentContentApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/documents/${queryArg.documentId}/content`,
          method: "PUT",
          body: queryArg.ciphertextUploadForm,
        }),
        invalidatesTags: ["vault"],
      }),
      listEntries: build.query<ListEntriesApiResponse, ListEntriesApiArg>({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["expenses"],
      }),
      createEntry: build.mutation<CreateEntryApiResponse, CreateEntryApiArg>({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/entries`,
          method: "POST",
          body: queryArg.createEntryRequest,
        }),
        invalidatesTags: ["expenses"],
      }),
      deleteEntry: build.mutation<DeleteEntryApiResponse, DeleteEntryApiArg>({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/entries/${queryArg.entryId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["expenses"],
      }),
      updateEntry: build.mutation<UpdateEntryApiResponse, UpdateEntryApiArg>({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/entries/${queryArg.entryId}`,
          method: "PATCH",
          body: queryArg.updateEntryRequest,
        }),
        invalidatesTags: ["expenses"],
      }),
      removeMortgage: build.mutation<
        RemoveMortgageApiResponse,
        RemoveMortgageApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/mortgage`,
          method: "DELETE",
        }),
        invalidatesTags: ["homes"],
      }),
      setMortgageTerms: build.mutation<
        SetMortgageTermsApiResponse,
        SetMortgageTermsApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/mortgage`,
          method: "PUT",
          body: queryArg.mortgageTermsRequest,
        }),
        invalidatesTags: ["homes"],
      }),
      getHomePhoto: build.query<GetHomePhotoApiResponse, GetHomePhotoApiArg>({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/photos/${queryArg.photoId}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ["homes"],
      }),
      listRenovationQuotes: build.query<
        ListRenovationQuotesApiResponse,
        ListRenovationQuotesApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/renovation-quotes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["renovation"],
      }),
      deleteRenovationQuote: build.mutation<
        DeleteRenovationQuoteApiResponse,
        DeleteRenovationQuoteApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/renovation-quotes/${queryArg.quoteId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["renovation"],
      }),
      getRenovationQuotePdf: build.query<
        GetRenovationQuotePdfApiResponse,
        GetRenovationQuotePdfApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/renovation-quotes/${queryArg.quoteId}/pdf`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ["renovation"],
      }),
      undoHomeSale: build.mutation<UndoHomeSaleApiResponse, UndoHomeSaleApiArg>(
        {
          query: (queryArg) => ({
            url: `/homes/${queryArg.homeId}/sale`,
            method: "DELETE",
          }),
          invalidatesTags: ["listings"],
        },
      ),
      listValuations: build.query<
        ListValuationsApiResponse,
        ListValuationsApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/valuations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["homes"],
      }),
      getAppraisalReport: build.query<
        GetAppraisalReportApiResponse,
        GetAppraisalReportApiArg
      >({
        query: (queryArg) => ({
          url: `/homes/${queryArg.homeId}/valuations/${queryArg.valuationId}/report`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ["appraisal"],
      }),
      createListing: build.mutation<
        CreateListingApiResponse,
        CreateListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings`,
          method: "POST",
          body: queryArg.createListingRequest,
        }),
        invalidatesTags: ["listings"],
      }),
      countListings: build.query<CountListingsApiResponse, CountListingsApiArg>(
        {
          query: (queryArg) => ({
            url: `/listings/count`,
            method: "POST",
            body: queryArg.searchFilters,
          }),
          providesTags: ["market"],
        },
      ),
      listListingPins: build.query<
        ListListingPinsApiResponse,
        ListListingPinsApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/pins`,
          method: "POST",
          body: queryArg.pinsRequest,
        }),
        providesTags: ["market"],
      }),
      countQuickPicks: build.query<
        CountQuickPicksApiResponse,
        CountQuickPicksApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/quick-picks`,
          method: "POST",
          body: queryArg.searchFilters,
        }),
        providesTags: ["market"],
      }),
      searchListings: build.query<
        SearchListingsApiResponse,
        SearchListingsApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/search`,
          method: "POST",
          body: queryArg.searchRequest,
        }),
        providesTags: ["market"],
      }),
      deleteListing: build.mutation<
        DeleteListingApiResponse,
        DeleteListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${queryArg.listingId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["listings"],
      }),
      getListing: build.query<GetListingApiResponse, GetListingApiArg>({
        query: (queryArg) => ({ url: `/listings/${queryArg.listingId}` }),
        providesTags: ["market"],
      }),
      updateListing: build.mutation<
        UpdateListingApiResponse,
        UpdateListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${queryArg.listingId}`,
          method: "PATCH",
          body: queryArg.updateListingRequest,
        }),
        invalidatesTags: ["listings"],
      }),
      removeFloorPlan: build.mutation<
        RemoveFloorPlanApiResponse,
        RemoveFloorPlanApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${queryArg.listingId}/floor-plan`,
          method: "DELETE",
        }),
        invalidatesTags: ["listings"],
      }),
      replaceFloorPlan: build.mutation<
        ReplaceFloorPlanApiResponse,
        ReplaceFloorPlanApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${queryArg.listingId}/floor-plan`,
          method: "PUT",
          body: queryArg.photoUploadForm,
        }),
        invalidatesTags: ["listings"],
      }),
      getListingMatch: build.query<
        GetListingMatchApiResponse,
        GetListingMatchApiArg
      >({
        query: (queryArg) => ({ url: `/listings/${queryArg.listingId}/match` }),
        providesTags: ["market"],
      }),
      pauseListing: build.mutation<PauseListingApiResponse, PauseListingApiArg>(
        {
          query: (queryArg) => ({
            url: `/listings/${queryArg.listingId}/pause`,
            method: "POST",
          }),
          invalidatesTags: ["listings"],
        },
      ),
      addListingPhoto: build.mutation<
        AddListingPhotoApiResponse,
        AddListingPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${queryArg.listingId}/photos`,
          method: "POST",
          body: queryArg.listingPhotoForm,
        }),
        invalidatesTags: ["listings"],
      }),
      addHomeCoverToListing: build.mutation<
        AddHomeCoverToListingApiResponse,
        AddHomeCoverToListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${queryArg.listingId}/photos/home-cover`,
          method: "POST",
        }),
        invalidatesTags: ["listings"],
      }),
      reorderListingPhotos: build.mutation<
        ReorderListingPhotosApiResponse,
        ReorderListingPhotosApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${queryArg.listingId}/photos/order`,
          method: "PUT",
          body: queryArg.photoOrderRequest,
        }),
        invalidatesTags: ["listings"],
      }),
      removeListingPhoto: build.mutation<
        RemoveListingPhotoApiResponse,
        RemoveListingPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${queryArg.listingId}/photos/${queryArg.photoId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["listings"],
      }),
      getListingPhoto: build.query<
        GetListingPhotoApiResponse,
        GetListingPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${queryArg.listingId}/photos/${queryArg.photoId}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ["listings"],
      }),
      publishListing: build.mutation<
        PublishListingApiResponse,
        PublishListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${queryArg.listingId}/publish`,
          method: "POST",
        }),
        invalidatesTags: ["listings"],
      }),
      markListingSold: build.mutation<
        MarkListingSoldApiResponse,
        MarkListingSoldApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${queryArg.listingId}/sold`,
          method: "POST",
          body: queryArg.markSoldRequest,
        }),
        invalidatesTags: ["listings"],
      }),
      getMapGlyphs: build.query<GetMapGlyphsApiResponse, GetMapGlyphsApiArg>({
        query: (queryArg) => ({
          url: `/maps/glyphs/${queryArg.fontName}/${queryArg.first}-${queryArg.last}.pbf`,
        }),
        providesTags: ["maps"],
      }),
      getMapFeatures: build.query<
        GetMapFeaturesApiResponse,
        GetMapFeaturesApiArg
      >({
        query: (queryArg) => ({
          url: `/maps/${queryArg.cityId}/features.json`,
        }),
        providesTags: ["maps"],
      }),
      getMapStyle: build.query<GetMapStyleApiResponse, GetMapStyleApiArg>({
        query: (queryArg) => ({
          url: `/maps/${queryArg.cityId}/styles/${queryArg.scheme}.json`,
        }),
        providesTags: ["maps"],
      }),
      getMapTile: build.query<GetMapTileApiResponse, GetMapTileApiArg>({
        query: (queryArg) => ({
          url: `/maps/${queryArg.cityId}/tiles/${queryArg.zoom}/${queryArg.x}/${queryArg.y}.pbf`,
        }),
        providesTags: ["maps"],
      }),
      getMarketPulse: build.query<
        GetMarketPulseApiResponse,
        GetMarketPulseApiArg
      >({
        query: (queryArg) => ({
          url: `/market-pulse`,
          params: {
            cityId: queryArg.cityId,
          },
        }),
        providesTags: ["market_pulse"],
      }),
      deleteMatchProfile: build.mutation<
        DeleteMatchProfileApiResponse,
        DeleteMatchProfileApiArg
      >({
        query: () => ({ url: `/match-profile`, method: "DELETE" }),
        invalidatesTags: ["market"],
      }),
      getMatchProfile: build.query<
        GetMatchProfileApiResponse,
        GetMatchProfileApiArg
      >({
        query: () => ({ url: `/match-profile` }),
        providesTags: ["market"],
      }),
      setMatchProfile: build.mutation<
        SetMatchProfileApiResponse,
        SetMatchProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/match-profile`,
          method: "PUT",
          body: queryArg.matchProfileRequest,
        }),
        invalidatesTags: ["market"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["account_data"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["accounts"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.accountUpdateRequest,
        }),
        invalidatesTags: ["accounts"],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: () => ({ url: `/me/devices` }),
        providesTags: ["accounts"],
      }),
      signOutDevice: build.mutation<
        SignOutDeviceApiResponse,
        SignOutDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/me/devices/${queryArg.deviceId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["accounts"],
      }),
      exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>(
        {
          query: () => ({ url: `/me/export` }),
          providesTags: ["account_data"],
        },
      ),
      addIdentifier: build.mutation<
        AddIdentifierApiResponse,
        AddIdentifierApiArg
      >({
        query: (queryArg) => ({
          url: `/me/identifiers`,
          method: "POST",
          body: queryArg.identifierCodeRequest,
        }),
        invalidatesTags: ["accounts"],
      }),
      listOwnListings: build.query<
        ListOwnListingsApiResponse,
        ListOwnListingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/listings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["listings"],
      }),
      getOwnListing: build.query<GetOwnListingApiResponse, GetOwnListingApiArg>(
        {
          query: (queryArg) => ({ url: `/me/listings/${queryArg.listingId}` }),
          providesTags: ["listings"],
        },
      ),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/audit-log`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      decideListing: build.mutation<
        DecideListingApiResponse,
        DecideListingApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/listings/${queryArg.listingId}/decision`,
          method: "POST",
          body: queryArg.listingDecisionRequest,
        }),
        invalidatesTags: ["moderation"],
      }),
      decidePassport: build.mutation<
        DecidePassportApiResponse,
        DecidePassportApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/passports/${queryArg.submissionId}/decision`,
          method: "POST",
          body: queryArg.decisionRequest,
        }),
        invalidatesTags: ["moderation"],
      }),
      getPassportImage: build.query<
        GetPassportImageApiResponse,
        GetPassportImageApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/passports/${queryArg.submissionId}/image`,
          params: {
            kind: queryArg.kind,
          },
        }),
        providesTags: ["moderation"],
      }),
      getModerationQueues: build.query<
        GetModerationQueuesApiResponse,
        GetModerationQueuesApiArg
      >({
        query: () => ({ url: `/moderation/queues` }),
        providesTags: ["moderation"],
      }),
      decideReport: build.mutation<DecideReportApiResponse, DecideReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/reports/${queryArg.reportId}/decision`,
            method: "POST",
            body: queryArg.decisionRequest,
          }),
          invalidatesTags: ["moderation"],
        },
      ),
      listSuspensions: build.query<
        ListSuspensionsApiResponse,
        ListSuspensionsApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/suspensions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      liftSuspension: build.mutation<
        LiftSuspensionApiResponse,
        LiftSuspensionApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/suspensions/${queryArg.userId}/decision`,
          method: "POST",
          body: queryArg.decisionRequest,
        }),
        invalidatesTags: ["moderation"],
      }),
      getNeighbourhoodReport: build.query<
        GetNeighbourhoodReportApiResponse,
        GetNeighbourhoodReportApiArg
      >({
        query: (queryArg) => ({
          url: `/neighbourhood-report`,
          params: {
            zoneId: queryArg.zoneId,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["neighbourhoods"],
      }),
      getPassport: build.query<GetPassportApiResponse, GetPassportApiArg>({
        query: () => ({ url: `/passport` }),
        providesTags: ["passports"],
      }),
      submitPassport: build.mutation<
        SubmitPassportApiResponse,
        SubmitPassportApiArg
      >({
        query: (queryArg) => ({
          url: `/passport`,
          method: "POST",
          body: queryArg.passportForm,
        }),
        invalidatesTags: ["passports"],
      }),
      checkPrice: build.query<CheckPriceApiResponse, CheckPriceApiArg>({
        query: (queryArg) => ({
          url: `/price-check`,
          params: {
            address: queryArg.address,
            lat: queryArg.lat,
            lng: queryArg.lng,
            areaM2: queryArg.areaM2,
            askingPriceEur: queryArg.askingPriceEur,
            floor: queryArg.floor,
            lift: queryArg.lift,
            condition: queryArg.condition,
            energyClass: queryArg.energyClass,
          },
        }),
        providesTags: ["price_checks"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.createReportRequest,
          }),
          invalidatesTags: ["moderation"],
        },
      ),
      listSavedSearches: build.query<
        ListSavedSearchesApiResponse,
        ListSavedSearchesApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-searches`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["buyers"],
      }),
      createSavedSearch: build.mutation<
        CreateSavedSearchApiResponse,
        CreateSavedSearchApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-searches`,
          method: "POST",
          body: queryArg.createSavedSearchRequest,
        }),
        invalidatesTags: ["buyers"],
      }),
      deleteSavedSearch: build.mutation<
        DeleteSavedSearchApiResponse,
        DeleteSavedSearchApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-searches/${queryArg.searchId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["buyers"],
      }),
      updateSavedSearch: build.mutation<
        UpdateSavedSearchApiResponse,
        UpdateSavedSearchApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-searches/${queryArg.searchId}`,
          method: "PATCH",
          body: queryArg.updateSavedSearchRequest,
        }),
        invalidatesTags: ["buyers"],
      }),
      composeSpokenEstimate: build.mutation<
        ComposeSpokenEstimateApiResponse,
        ComposeSpokenEstimateApiArg
      >({
        query: (queryArg) => ({
          url: `/spoken-estimate`,
          method: "POST",
          body: queryArg.spokenEstimateRequest,
        }),
        invalidatesTags: ["price_checks"],
      }),
      getTaxRates: build.query<GetTaxRatesApiResponse, GetTaxRatesApiArg>({
        query: () => ({ url: `/tax-rates` }),
        providesTags: ["taxes"],
      }),
      getVaultKeys: build.query<GetVaultKeysApiResponse, GetVaultKeysApiArg>({
        query: () => ({ url: `/vault/keys` }),
        providesTags: ["vault"],
      }),
      createVaultKeys: build.mutation<
        CreateVaultKeysApiResponse,
        CreateVaultKeysApiArg
      >({
        query: (queryArg) => ({
          url: `/vault/keys`,
          method: "POST",
          body: queryArg.publicKeyRequest,
        }),
        invalidatesTags: ["vault"],
      }),
      setVaultRecovery: build.mutation<
        SetVaultRecoveryApiResponse,
        SetVaultRecoveryApiArg
      >({
        query: (queryArg) => ({
          url: `/vault/recovery`,
          method: "PUT",
          body: queryArg.recoveryRequest,
        }),
        invalidatesTags: ["vault"],
      }),
      resetVault: build.mutation<ResetVaultApiResponse, ResetVaultApiArg>({
        query: (queryArg) => ({
          url: `/vault/reset`,
          method: "POST",
          body: queryArg.publicKeyRequest,
        }),
        invalidatesTags: ["vault"],
      }),
      revokeDocumentShare: build.mutation<
        RevokeDocumentShareApiResponse,
        RevokeDocumentShareApiArg
      >({
        query: (queryArg) => ({
          url: `/vault/shares/${queryArg.shareId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["vault"],
      }),
      getDocumentShare: build.query<
        GetDocumentShareApiResponse,
        GetDocumentShareApiArg
      >({
        query: (queryArg) => ({ url: `/vault/shares/${queryArg.shareId}` }),
        providesTags: ["vault"],
      }),
      getSharedDocumentContent: build.query<
        GetSharedDocumentContentApiResponse,
        GetSharedDocumentContentApiArg
      >({
        query: (queryArg) => ({
          url: `/vault/shares/${queryArg.shareId}/content`,
        }),
        providesTags: ["vault"],
      }),
      listZones: build.query<ListZonesApiResponse, ListZonesApiArg>({
        query: (queryArg) => ({
          url: `/zones`,
          params: {
            city: queryArg.city,
            includePolygons: queryArg.includePolygons,
          },
        }),
        providesTags: ["cities"],
      }),
      getZone: build.query<GetZoneApiResponse, GetZoneApiArg>({
        query: (queryArg) => ({ url: `/zones/${queryArg.zoneId}` }),
        providesTags: ["cities"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type SearchAddressesApiResponse =
  /** status 200 OK */ AddressSearchResponse;
export type SearchAddressesApiArg = {
  query: string;
};
export type FindNearestAddressApiResponse =
  /** status 200 OK */ NearestAddressResponse;
export type FindNearestAddressApiArg = {
  lat: number;
  lng: number;
};
export type StartAppraisalApiResponse =
  /** status 202 Accepted */ AppraisalJobResponse;
export type StartAppraisalApiArg = {
  "Idempotency-Key": string;
  jobRequest: JobRequest;
};
export type GetAppraisalAccuracyApiResponse =
  /** status 200 OK */ AccuracyResponse;
export type GetAppraisalAccuracyApiArg = void;
export type StartBillReadingApiResponse =
  /** status 202 Accepted */ BillJobResponse;
export type StartBillReadingApiArg = {
  "Idempotency-Key": string;
  fileJobRequest: FileJobRequest;
};
export type ListAiJobsApiResponse = /** status 200 OK */ AiJobPage;
export type ListAiJobsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetAiJobApiResponse = /** status 200 OK */ AiJobResponse;
export type GetAiJobApiArg = {
  jobId: string;
};
export type AcknowledgeAiJobApiResponse = unknown;
export type AcknowledgeAiJobApiArg = {
  jobId: string;
};
export type StartListingDraftApiResponse =
  /** status 202 Accepted */ ListingDraftJobResponse;
export type StartListingDraftApiArg = {
  "Idempotency-Key": string;
  listingDraftRequest: ListingDraftRequest;
};
export type StartRenovationQuoteApiResponse =
  /** status 202 Accepted */ RenovationJobResponse;
export type StartRenovationQuoteApiArg = {
  "Idempotency-Key": string;
  renovationRequest: RenovationRequest;
};
export type ListAlertsApiResponse = /** status 200 OK */ AlertPage;
export type ListAlertsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type MarkAllAlertsReadApiResponse = unknown;
export type MarkAllAlertsReadApiArg = void;
export type MarkAlertReadApiResponse = unknown;
export type MarkAlertReadApiArg = {
  alertId: string;
};
export type RequestSignInCodeApiResponse =
  /** status 200 OK */ SignInCodeResponse;
export type RequestSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type GetSignInMethodsApiResponse =
  /** status 200 OK */ SignInMethodsResponse;
export type GetSignInMethodsApiArg = void;
export type RefreshSessionApiResponse = /** status 200 OK */ TokensResponse;
export type RefreshSessionApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type VerifySignInCodeApiResponse = /** status 200 OK */ SessionResponse;
export type VerifySignInCodeApiArg = {
  verifyCodeRequest: VerifyCodeRequest;
};
export type ListChatsApiResponse = /** status 200 OK */ ChatPage;
export type ListChatsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type OpenChatApiResponse = /** status 201 Created */ ChatResponse;
export type OpenChatApiArg = {
  openChatRequest: OpenChatRequest;
};
export type GetChatApiResponse = /** status 200 OK */ ChatResponse;
export type GetChatApiArg = {
  threadId: string;
};
export type UnblockCounterpartApiResponse = /** status 200 OK */ ChatResponse;
export type UnblockCounterpartApiArg = {
  threadId: string;
};
export type BlockCounterpartApiResponse = /** status 200 OK */ ChatResponse;
export type BlockCounterpartApiArg = {
  threadId: string;
};
export type ListChatMessagesApiResponse = /** status 200 OK */ ChatMessagePage;
export type ListChatMessagesApiArg = {
  threadId: string;
  cursor?: string | null;
  limit?: number;
  after?: number | null;
};
export type SendChatMessageApiResponse =
  /** status 201 Created */ ChatMessageResponse;
export type SendChatMessageApiArg = {
  threadId: string;
  sendMessageRequest: SendMessageRequest;
};
export type GetNegotiationApiResponse =
  /** status 200 OK */ NegotiationResponse;
export type GetNegotiationApiArg = {
  threadId: string;
};
export type CreateOfferApiResponse =
  /** status 201 Created */ NegotiationResponse;
export type CreateOfferApiArg = {
  threadId: string;
  createOfferRequest: CreateOfferRequest;
};
export type AcceptOfferApiResponse = /** status 200 OK */ NegotiationResponse;
export type AcceptOfferApiArg = {
  threadId: string;
  offerId: string;
};
export type DeclineOfferApiResponse = /** status 200 OK */ NegotiationResponse;
export type DeclineOfferApiArg = {
  threadId: string;
  offerId: string;
};
export type WithdrawOfferApiResponse = /** status 200 OK */ NegotiationResponse;
export type WithdrawOfferApiArg = {
  threadId: string;
  offerId: string;
};
export type MarkChatReadApiResponse = unknown;
export type MarkChatReadApiArg = {
  threadId: string;
  markChatReadRequest: MarkChatReadRequest;
};
export type CancelSaleApiResponse = /** status 200 OK */ NegotiationResponse;
export type CancelSaleApiArg = {
  threadId: string;
  saleId: string;
  cancelSaleRequest: CancelSaleRequest;
};
export type SetSaleChecklistItemApiResponse =
  /** status 200 OK */ NegotiationResponse;
export type SetSaleChecklistItemApiArg = {
  threadId: string;
  saleId: string;
  checklistItemRequest: ChecklistItemRequest;
};
export type SetSaleStepConfirmationApiResponse =
  /** status 200 OK */ NegotiationResponse;
export type SetSaleStepConfirmationApiArg = {
  threadId: string;
  saleId: string;
  saleStepConfirmationRequest: SaleStepConfirmationRequest;
};
export type UpdateSaleStepApiResponse =
  /** status 200 OK */ NegotiationResponse;
export type UpdateSaleStepApiArg = {
  threadId: string;
  saleId: string;
  updateSaleStepRequest: UpdateSaleStepRequest;
};
export type ListVisitsApiResponse = /** status 200 OK */ VisitPage;
export type ListVisitsApiArg = {
  threadId: string;
  cursor?: string | null;
  limit?: number;
};
export type ProposeVisitApiResponse = /** status 201 Created */ VisitResponse;
export type ProposeVisitApiArg = {
  threadId: string;
  proposeVisitRequest: ProposeVisitRequest;
};
export type CancelVisitApiResponse = /** status 200 OK */ VisitResponse;
export type CancelVisitApiArg = {
  threadId: string;
  visitId: string;
};
export type ConfirmVisitApiResponse = /** status 200 OK */ VisitResponse;
export type ConfirmVisitApiArg = {
  threadId: string;
  visitId: string;
  confirmVisitRequest: ConfirmVisitRequest;
};
export type RescheduleVisitApiResponse =
  /** status 201 Created */ VisitResponse;
export type RescheduleVisitApiArg = {
  threadId: string;
  visitId: string;
  proposeVisitRequest: ProposeVisitRequest;
};
export type ListCitiesApiResponse = /** status 200 OK */ CityList;
export type ListCitiesApiArg = void;
export type GetWalletApiResponse = /** status 200 OK */ WalletResponse;
export type GetWalletApiArg = void;
export type ListCoinPacksApiResponse =
  /** status 200 OK */ CoinPackListResponse;
export type ListCoinPacksApiArg = void;
export type RedeemPurchaseApiResponse = /** status 200 OK */ PurchaseResponse;
export type RedeemPurchaseApiArg = {
  purchaseRequest: PurchaseRequest;
};
export type ListCoinTransactionsApiResponse =
  /** status 200 OK */ CoinTransactionPage;
export type ListCoinTransactionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListFavouritesApiResponse = /** status 200 OK */ FavouritePage;
export type ListFavouritesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateFavouriteApiResponse =
  /** status 201 Created */ FavouriteResponse;
export type CreateFavouriteApiArg = {
  createFavouriteRequest: CreateFavouriteRequest;
};
export type DeleteFavouriteApiResponse = unknown;
export type DeleteFavouriteApiArg = {
  listingId: string;
};
export type UpdateFavouriteApiResponse = /** status 200 OK */ FavouriteResponse;
export type UpdateFavouriteApiArg = {
  listingId: string;
  updateFavouriteRequest: UpdateFavouriteRequest;
};
export type GetHealthApiResponse = /** status 200 OK */ HealthResponse;
export type GetHealthApiArg = void;
export type ListHomesApiResponse = /** status 200 OK */ HomePage;
export type ListHomesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateHomeApiResponse = /** status 201 Created */ HomeResponse;
export type CreateHomeApiArg = {
  createHomeRequest: CreateHomeRequest;
};
export type DeleteHomeApiResponse = unknown;
export type DeleteHomeApiArg = {
  homeId: string;
};
export type GetHomeApiResponse = /** status 200 OK */ HomeResponse;
export type GetHomeApiArg = {
  homeId: string;
};
export type UpdateHomeApiResponse = /** status 200 OK */ HomeResponse;
export type UpdateHomeApiArg = {
  homeId: string;
  updateHomeRequest: UpdateHomeRequest;
};
export type ListAppraisalsApiResponse = /** status 200 OK */ ValuationPage;
export type ListAppraisalsApiArg = {
  homeId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListBillsApiResponse = /** status 200 OK */ BillPage;
export type ListBillsApiArg = {
  homeId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateBillApiResponse = /** status 201 Created */ BillResponse;
export type CreateBillApiArg = {
  homeId: string;
  createBillRequest: CreateBillRequest;
};
export type DeleteBillApiResponse = unknown;
export type DeleteBillApiArg = {
  homeId: string;
  billId: string;
};
export type UpdateBillApiResponse = /** status 200 OK */ BillResponse;
export type UpdateBillApiArg = {
  homeId: string;
  billId: string;
  updateBillRequest: UpdateBillRequest;
};
export type CountComparablesApiResponse = /** status 200 OK */ ComparableCount;
export type CountComparablesApiArg = {
  homeId: string;
};
export type RemoveHomeCoverApiResponse = /** status 200 OK */ HomeResponse;
export type RemoveHomeCoverApiArg = {
  homeId: string;
};
export type ReplaceHomeCoverApiResponse = /** status 200 OK */ HomeResponse;
export type ReplaceHomeCoverApiArg = {
  homeId: string;
  photoUploadForm: PhotoUploadForm;
};
export type ListDocumentsApiResponse = /** status 200 OK */ DocumentPage;
export type ListDocumentsApiArg = {
  homeId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateDocumentApiResponse =
  /** status 201 Created */ DocumentResponse;
export type CreateDocumentApiArg = {
  homeId: string;
  createDocumentRequest: CreateDocumentRequest;
};
export type DeleteDocumentApiResponse = unknown;
export type DeleteDocumentApiArg = {
  homeId: string;
  documentId: string;
};
export type UpdateDocumentApiResponse = /** status 200 OK */ DocumentResponse;
export type UpdateDocumentApiArg = {
  homeId: string;
  documentId: string;
  updateDocumentRequest: UpdateDocumentRequest;
};
export type GetDocumentContentApiResponse = unknown;
export type GetDocumentContentApiArg = {
  homeId: string;
  documentId: string;
};
export type UploadDocumentContentApiResponse =
  /** status 200 OK */ DocumentResponse;
export type UploadDocumentContentApiArg = {
  homeId: string;
  documentId: string;
  ciphertextUploadForm: CiphertextUploadForm;
};
export type ListEntriesApiResponse = /** status 200 OK */ EntryPage;
export type ListEntriesApiArg = {
  homeId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateEntryApiResponse = /** status 201 Created */ EntryResponse;
export type CreateEntryApiArg = {
  homeId: string;
  createEntryRequest: CreateEntryRequest;
};
export type DeleteEntryApiResponse = unknown;
export type DeleteEntryApiArg = {
  homeId: string;
  entryId: string;
};
export type UpdateEntryApiResponse = /** status 200 OK */ EntryResponse;
export type UpdateEntryApiArg = {
  homeId: string;
  entryId: string;
  updateEntryRequest: UpdateEntryRequest;
};
export type RemoveMortgageApiResponse = /** status 200 OK */ HomeResponse;
export type RemoveMortgageApiArg = {
  homeId: string;
};
export type SetMortgageTermsApiResponse = /** status 200 OK */ HomeResponse;
export type SetMortgageTermsApiArg = {
  homeId: string;
  mortgageTermsRequest: MortgageTermsRequest;
};
export type GetHomePhotoApiResponse = unknown;
export type GetHomePhotoApiArg = {
  homeId: string;
  photoId: string;
  size?: PhotoSize;
};
export type ListRenovationQuotesApiResponse = /** status 200 OK */ QuotePage;
export type ListRenovationQuotesApiArg = {
  homeId: string;
  cursor?: string | null;
  limit?: number;
};
export type DeleteRenovationQuoteApiResponse = unknown;
export type DeleteRenovationQuoteApiArg = {
  homeId: string;
  quoteId: string;
};
export type GetRenovationQuotePdfApiResponse = unknown;
export type GetRenovationQuotePdfApiArg = {
  homeId: string;
  quoteId: string;
  language?: "en" | "it";
};
export type UndoHomeSaleApiResponse = /** status 200 OK */ HomeResponse;
export type UndoHomeSaleApiArg = {
  homeId: string;
};
export type ListValuationsApiResponse = /** status 200 OK */ ValuationPage;
export type ListValuationsApiArg = {
  homeId: string;
  cursor?: string | null;
  limit?: number;
};
export type GetAppraisalReportApiResponse = unknown;
export type GetAppraisalReportApiArg = {
  homeId: string;
  valuationId: string;
  language?: "en" | "it";
};
export type CreateListingApiResponse = /** status 201 Created */ SellerListing;
export type CreateListingApiArg = {
  createListingRequest: CreateListingRequest;
};
export type CountListingsApiResponse = /** status 200 OK */ ListingCount;
export type CountListingsApiArg = {
  searchFilters: SearchFilters;
};
export type ListListingPinsApiResponse = /** status 200 OK */ ListingPinList;
export type ListListingPinsApiArg = {
  pinsRequest: PinsRequest;
};
export type CountQuickPicksApiResponse = /** status 200 OK */ QuickPickCounts;
export type CountQuickPicksApiArg = {
  searchFilters: SearchFilters;
};
export type SearchListingsApiResponse = /** status 200 OK */ MarketListingPage;
export type SearchListingsApiArg = {
  searchRequest: SearchRequest;
};
export type DeleteListingApiResponse = unknown;
export type DeleteListingApiArg = {
  listingId: string;
};
export type GetListingApiResponse = /** status 200 OK */ MarketListingDetail;
export type GetListingApiArg = {
  listingId: string;
};
export type UpdateListingApiResponse = /** status 200 OK */ SellerListing;
export type UpdateListingApiArg = {
  listingId: string;
  updateListingRequest: UpdateListingRequest;
};
export type RemoveFloorPlanApiResponse = /** status 200 OK */ SellerListing;
export type RemoveFloorPlanApiArg = {
  listingId: string;
};
export type ReplaceFloorPlanApiResponse = /** status 200 OK */ SellerListing;
export type ReplaceFloorPlanApiArg = {
  listingId: string;
  photoUploadForm: PhotoUploadForm;
};
export type GetListingMatchApiResponse = /** status 200 OK */ MatchResult;
export type GetListingMatchApiArg = {
  listingId: string;
};
export type PauseListingApiResponse = /** status 200 OK */ SellerListing;
export type PauseListingApiArg = {
  listingId: string;
};
export type AddListingPhotoApiResponse =
  /** status 201 Created */ SellerListing;
export type AddListingPhotoApiArg = {
  listingId: string;
  listingPhotoForm: ListingPhotoForm;
};
export type AddHomeCoverToListingApiResponse =
  /** status 201 Created */ SellerListing;
export type AddHomeCoverToListingApiArg = {
  listingId: string;
};
export type ReorderListingPhotosApiResponse =
  /** status 200 OK */ SellerListing;
export type ReorderListingPhotosApiArg = {
  listingId: string;
  photoOrderRequest: PhotoOrderRequest;
};
export type RemoveListingPhotoApiResponse = /** status 200 OK */ SellerListing;
export type RemoveListingPhotoApiArg = {
  listingId: string;
  photoId: string;
};
export type GetListingPhotoApiResponse = unknown;
export type GetListingPhotoApiArg = {
  listingId: string;
  photoId: string;
  size?: PhotoSize;
};
export type PublishListingApiResponse = /** status 200 OK */ SellerListing;
export type PublishListingApiArg = {
  listingId: string;
};
export type MarkListingSoldApiResponse = /** status 200 OK */ SellerListing;
export type MarkListingSoldApiArg = {
  listingId: string;
  markSoldRequest: MarkSoldRequest;
};
export type GetMapGlyphsApiResponse = unknown;
export type GetMapGlyphsApiArg = {
  fontName: string;
  first: number;
  last: number;
};
export type GetMapFeaturesApiResponse = unknown;
export type GetMapFeaturesApiArg = {
  cityId: string;
};
export type GetMapStyleApiResponse = unknown;
export type GetMapStyleApiArg = {
  cityId: string;
  scheme: string;
};
export type GetMapTileApiResponse = unknown;
export type GetMapTileApiArg = {
  cityId: string;
  zoom: number;
  x: number;
  y: number;
};
export type GetMarketPulseApiResponse =
  /** status 200 OK */ MarketPulseResponse;
export type GetMarketPulseApiArg = {
  cityId?: string | null;
};
export type DeleteMatchProfileApiResponse = unknown;
export type DeleteMatchProfileApiArg = void;
export type GetMatchProfileApiResponse =
  /** status 200 OK */ MatchProfileResult;
export type GetMatchProfileApiArg = void;
export type SetMatchProfileApiResponse =
  /** status 200 OK */ MatchProfileResult;
export type SetMatchProfileApiArg = {
  matchProfileRequest: MatchProfileRequest;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetAccountApiResponse = /** status 200 OK */ UserResponse;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 OK */ UserResponse;
export type UpdateAccountApiArg = {
  accountUpdateRequest: AccountUpdateRequest;
};
export type ListDevicesApiResponse = /** status 200 OK */ DeviceListResponse;
export type ListDevicesApiArg = void;
export type SignOutDeviceApiResponse = unknown;
export type SignOutDeviceApiArg = {
  deviceId: string;
};
export type ExportAccountApiResponse = unknown;
export type ExportAccountApiArg = void;
export type AddIdentifierApiResponse = /** status 200 OK */ UserResponse;
export type AddIdentifierApiArg = {
  identifierCodeRequest: IdentifierCodeRequest;
};
export type ListOwnListingsApiResponse = /** status 200 OK */ SellerListingPage;
export type ListOwnListingsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetOwnListingApiResponse = /** status 200 OK */ SellerListing;
export type GetOwnListingApiArg = {
  listingId: string;
};
export type ListAuditEntriesApiResponse = /** status 200 OK */ AuditPage;
export type ListAuditEntriesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DecideListingApiResponse = unknown;
export type DecideListingApiArg = {
  listingId: string;
  listingDecisionRequest: ListingDecisionRequest;
};
export type DecidePassportApiResponse = unknown;
export type DecidePassportApiArg = {
  submissionId: string;
  decisionRequest: DecisionRequest;
};
export type GetPassportImageApiResponse = unknown;
export type GetPassportImageApiArg = {
  submissionId: string;
  kind: ImageKind;
};
export type GetModerationQueuesApiResponse =
  /** status 200 OK */ ModerationQueues;
export type GetModerationQueuesApiArg = void;
export type DecideReportApiResponse = unknown;
export type DecideReportApiArg = {
  reportId: string;
  decisionRequest: DecisionRequest;
};
export type ListSuspensionsApiResponse = /** status 200 OK */ SuspensionPage;
export type ListSuspensionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type LiftSuspensionApiResponse = unknown;
export type LiftSuspensionApiArg = {
  userId: string;
  decisionRequest: DecisionRequest;
};
export type GetNeighbourhoodReportApiResponse =
  /** status 200 OK */ NeighbourhoodResponse;
export type GetNeighbourhoodReportApiArg = {
  zoneId?: string | null;
  lat?: number | null;
  lng?: number | null;
};
export type GetPassportApiResponse = /** status 200 OK */ PassportResponse;
export type GetPassportApiArg = void;
export type SubmitPassportApiResponse =
  /** status 201 Created */ PassportResponse;
export type SubmitPassportApiArg = {
  passportForm: PassportForm;
};
export type CheckPriceApiResponse = /** status 200 OK */ PriceCheckResponse;
export type CheckPriceApiArg = {
  address?: string | null;
  lat?: number | null;
  lng?: number | null;
  areaM2: number;
  askingPriceEur?: number | null;
  floor?: number | null;
  lift?: boolean | null;
  condition?: Condition | null;
  energyClass?: EnergyClass | null;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  createReportRequest: CreateReportRequest;
};
export type ListSavedSearchesApiResponse = /** status 200 OK */ SavedSearchPage;
export type ListSavedSearchesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateSavedSearchApiResponse =
  /** status 201 Created */ SavedSearchResponse;
export type CreateSavedSearchApiArg = {
  createSavedSearchRequest: CreateSavedSearchRequest;
};
export type DeleteSavedSearchApiResponse = unknown;
export type DeleteSavedSearchApiArg = {
  searchId: string;
};
export type UpdateSavedSearchApiResponse =
  /** status 200 OK */ SavedSearchResponse;
export type UpdateSavedSearchApiArg = {
  searchId: string;
  updateSavedSearchRequest: UpdateSavedSearchRequest;
};
export type ComposeSpokenEstimateApiResponse =
  /** status 200 OK */ SpokenEstimateResponse;
export type ComposeSpokenEstimateApiArg = {
  spokenEstimateRequest: SpokenEstimateRequest;
};
export type GetTaxRatesApiResponse = /** status 200 OK */ TaxRates;
export type GetTaxRatesApiArg = void;
export type GetVaultKeysApiResponse = /** status 200 OK */ VaultKeysResponse;
export type GetVaultKeysApiArg = void;
export type CreateVaultKeysApiResponse = /** status 200 OK */ VaultKeysResponse;
export type CreateVaultKeysApiArg = {
  publicKeyRequest: PublicKeyRequest;
};
export type SetVaultRecoveryApiResponse =
  /** status 200 OK */ VaultKeysResponse;
export type SetVaultRecoveryApiArg = {
  recoveryRequest: RecoveryRequest;
};
export type ResetVaultApiResponse = /** status 200 OK */ VaultKeysResponse;
export type ResetVaultApiArg = {
  publicKeyRequest: PublicKeyRequest;
};
export type RevokeDocumentShareApiResponse = unknown;
export type RevokeDocumentShareApiArg = {
  shareId: string;
};
export type GetDocumentShareApiResponse =
  /** status 200 OK */ ShareAccessResponse;
export type GetDocumentShareApiArg = {
  shareId: string;
};
export type GetSharedDocumentContentApiResponse = unknown;
export type GetSharedDocumentContentApiArg = {
  shareId: string;
};
export type ListZonesApiResponse = /** status 200 OK */ ZoneList;
export type ListZonesApiArg = {
  city: string;
  includePolygons?: boolean;
};
export type GetZoneApiResponse = /** status 200 OK */ ZoneDetail;
export type GetZoneApiArg = {
  zoneId: string;
};
export type AddressPrecision = "exact" | "nearest_number" | "street";
export type AddressResponse = {
  address: string;
  city: string;
  lat: number;
  lng: number;
  localCityName: string;
  medianEurM2: number | null;
  precision: AddressPrecision;
  zoneId: string | null;
  zoneName: string | null;
};
export type AddressSearchResponse = {
  isQueryIncomplete: boolean;
  items: AddressResponse[];
  unknownLocality: string | null;
};
export type ErrorResponse = {
  code: string;
  fields: {
    [key: string]: string;
  };
  message: string;
};
export type ZoneSummary = {
  centerLat: number;
  centerLng: number;
  city: string;
  cityId: string;
  code: string;
  description: string | null;
  growth12mPct: number | null;
  id: string;
  maxEurM2: number | null;
  medianEurM2: number | null;
  minEurM2: number | null;
  monthlyRentEurM2: number | null;
  name: string;
  semester: string;
  updatedAt: string;
};
export type NearestAddressResponse = {
  item: AddressResponse | null;
  zone: ZoneSummary | null;
};
export type PaidAction = "appraisal" | "bill" | "renovation" | "listing";
export type FactorName =
  | "market"
  | "location"
  | "size"
  | "property_type"
  | "floor"
  | "lift"
  | "condition"
  | "year"
  | "energy"
  | "rooms"
  | "bathrooms"
  | "balcony"
  | "terrace"
  | "garden"
  | "cellar"
  | "parking"
  | "comparables";
export type ValuationFactor = {
  deltaPct: number;
  name: FactorName;
};
export type PartialAppraisal = {
  baseValue: number;
  factors: ValuationFactor[];
  pendingFactorNames: FactorName[];
  zoneEurM2: number;
};
export type AppraisalComparable = {
  areaM2: number;
  distanceMeters: number;
  isSold: boolean;
  priceEur: number;
  rooms: number | null;
  street: string | null;
};
export type AppraisalSummary = {
  comparableCount: number;
  comparables: AppraisalComparable[];
  date: string;
  id: string;
  isInFittedArea: boolean;
};
export type ValuationSource = "quick" | "ai";
export type ValuationResponse = {
  appraisal: AppraisalSummary | null;
  askingPrice: number | null;
  askingPriceHigh: number | null;
  askingPriceLow: number | null;
  baseValue: number;
  date: string;
  factors: ValuationFactor[];
  high: number;
  homeId: string;
  id: string;
  isOutdated: boolean;
  low: number;
  modelVersion: string;
  semester: string;
  source: ValuationSource;
  value: number;
  zoneEurM2: number;
};
export type JobStatus = "queued" | "running" | "succeeded" | "failed";
export type AppraisalJobResponse = {
  cost: number;
  createdAt: string;
  errorCode: string | null;
  expiresAt: string;
  homeId: string;
  id: string;
  isAcknowledged: boolean;
  kind: PaidAction;
  partialResult: PartialAppraisal | null;
  progress: number;
  result: ValuationResponse | null;
  revision: number;
  stage: string | null;
  status: JobStatus;
};
export type JobRequest = {
  expectedCost: number;
  homeId: string;
};
export type AccuracyResponse = {
  dataYear: number;
  listingCount: number;
  medianErrorPct: number;
  rangeCoveragePct: number;
  zonePriceErrorPct: number;
};
export type SourceBox = {
  height: number;
  left: number;
  top: number;
  width: number;
};
export type FieldSource = {
  box: SourceBox;
  pageNumber: number;
  text: string;
};
export type ReadNumber = {
  source: FieldSource;
  value: number;
};
export type BillCategory =
  | "electricity"
  | "gas"
  | "water"
  | "building"
  | "internet"
  | "waste"
  | "heating";
export type ReadCategory = {
  source: FieldSource;
  value: BillCategory;
};
export type BillPeriod = {
  end: string;
  start: string;
};
export type ReadPeriod = {
  source: FieldSource;
  value: BillPeriod;
};
export type ReadUnit = {
  source: FieldSource;
  value: string;
};
export type BillReadingResponse = {
  amount: ReadNumber;
  category: ReadCategory | null;
  consumption: ReadNumber | null;
  isCreditNote: boolean;
  period: ReadPeriod | null;
  unit: ReadUnit | null;
};
export type BillJobResponse = {
  cost: number;
  createdAt: string;
  errorCode: string | null;
  expiresAt: string;
  homeId: string;
  id: string;
  isAcknowledged: boolean;
  kind: PaidAction;
  partialResult: null;
  progress: number;
  result: BillReadingResponse | null;
  revision: number;
  stage: string | null;
  status: JobStatus;
};
export type FileJobRequest = {
  expectedCost: number;
  file: Blob;
  homeId: string;
};
export type AiJobResponse = {
  cost: number;
  createdAt: string;
  errorCode: string | null;
  expiresAt: string;
  homeId: string;
  id: string;
  isAcknowledged: boolean;
  kind: PaidAction;
  partialResult: {
    [key: string]: any;
  } | null;
  progress: number;
  result: {
    [key: string]: any;
  } | null;
  revision: number;
  stage: string | null;
  status: JobStatus;
};
export type AiJobPage = {
  items: AiJobResponse[];
  nextCursor: string | null;
};
export type DraftTone = "professional" | "warm" | "concise";
export type ListingDraftResponse = {
  description: string;
  language: "en" | "it";
  tone: DraftTone;
};
export type ListingDraftJobResponse = {
  cost: number;
  createdAt: string;
  errorCode: string | null;
  expiresAt: string;
  homeId: string;
  id: string;
  isAcknowledged: boolean;
  kind: PaidAction;
  partialResult: null;
  progress: number;
  result: ListingDraftResponse | null;
  revision: number;
  stage: string | null;
  status: JobStatus;
};
export type ListingDraftRequest = {
  expectedCost: number;
  homeId: string;
  language: "en" | "it";
  tone: DraftTone;
};
export type AddedValue = {
  amount: number;
  currentValue: number;
  fullRenovationGain: number;
  renovatedShare: number;
};
export type TranslatedText = {
  en: string;
  it: string;
};
export type TariffUnit = "each" | "m" | "m2" | "m3" | "tonne";
export type QuoteLine = {
  amount: number;
  code: string;
  label: TranslatedText;
  quantity: number;
  unit: TariffUnit;
  unitPrice: number;
};
export type RenovationWork =
  | "layout"
  | "floors"
  | "bathrooms"
  | "kitchen"
  | "wiring"
  | "heating"
  | "windows"
  | "doors"
  | "painting"
  | "false_ceilings"
  | "air_conditioning"
  | "entrance_door";
export type QuoteGroup = {
  amount: number;
  lines: QuoteLine[];
  name: RenovationWork | "disposal";
  note: TranslatedText;
};
export type FinishLevel = "basic" | "standard" | "premium";
export type RenovationPlan = {
  areaM2: number;
  bathrooms: number;
  finish: FinishLevel;
  includesKitchen: boolean;
  rooms: number;
  works: RenovationWork[];
};
export type VatLine = {
  amount: number;
  rate: number;
  taxableAmount: number;
};
export type QuoteResponse = {
  addedValue: AddedValue | null;
  areaNote: TranslatedText;
  createdAt: string;
  edition: string;
  fees: number;
  groups: QuoteGroup[];
  high: number;
  homeId: string;
  id: string;
  low: number;
  plan: RenovationPlan;
  publisher: string;
  total: number;
  vat: VatLine[];
  worksAmount: number;
};
export type RenovationJobResponse = {
  cost: number;
  createdAt: string;
  errorCode: string | null;
  expiresAt: string;
  homeId: string;
  id: string;
  isAcknowledged: boolean;
  kind: PaidAction;
  partialResult: null;
  progress: number;
  result: QuoteResponse | null;
  revision: number;
  stage: string | null;
  status: JobStatus;
};
export type RenovationRequest = {
  areaM2: number;
  bathrooms: number;
  expectedCost: number;
  finish: FinishLevel;
  homeId: string;
  includesKitchen: boolean;
  rooms: number;
  works: RenovationWork[];
};
export type BargainReason =
  "needs_renovation" | "basement" | "ground_floor" | "high_floor_without_lift";
export type Condition = "to_renovate" | "good" | "renovated" | "new";
export type ListingPhoto = {
  id: string;
  thumbnailUrl: string;
  url: string;
};
export type EnergyClass =
  "A4" | "A3" | "A2" | "A1" | "A" | "B" | "C" | "D" | "E" | "F" | "G";
export type PropertyType = "apartment" | "penthouse" | "house";
export type RecentPriceCut = {
  cutAt: string;
  previousPriceEur: number;
};
export type ListingStatus =
  | "draft"
  | "active"
  | "paused"
  | "held"
  | "removed"
  | "under_offer"
  | "sold"
  | "withdrawn";
export type ListingCard = {
  address: string | null;
  areaM2: number;
  balcony: boolean | null;
  bargainReason: BargainReason | null;
  bathrooms: number | null;
  cellar: boolean | null;
  condition: Condition | null;
  coverPhoto: ListingPhoto | null;
  energyClass: EnergyClass | null;
  energyPerformanceIndex: number | null;
  envelopePerformanceIndex: number | null;
  floor: number | null;
  garden: boolean | null;
  grossYieldPct: number | null;
  id: string;
  isBargain: boolean;
  isEnergyExempt: boolean;
  isSellerVerified: boolean;
  lat: number;
  lift: boolean | null;
  lng: number;
  parking: boolean | null;
  photoCount: number;
  priceEur: number;
  priceEurM2: number;
  propertyType: PropertyType | null;
  publishedAt: string | null;
  recentPriceCut: RecentPriceCut | null;
  rooms: number | null;
  showsExactLocation: boolean;
  soldAt: string | null;
  status: ListingStatus;
  terrace: boolean | null;
  year: number | null;
  zoneDifferencePct: number | null;
  zoneId: string;
  zoneName: string;
};
export type UnavailableListing = {
  areaM2: number;
  id: string;
  status: "paused" | "withdrawn";
  zoneName: string;
};
export type ListingAlertPayload = {
  listingId: string;
  matchScore: number | null;
  previousPriceEur: number | null;
  priceEur: number;
  searchName: string | null;
};
export type ListingAlert = {
  bargainRank: number | null;
  createdAt: string;
  id: string;
  kind: "search" | "bargain" | "favourite";
  listing: ListingCard | UnavailableListing;
  payload: ListingAlertPayload;
  read: boolean;
  userId: string;
};
export type ModerationAction =
  | "approve_passport"
  | "reject_passport"
  | "approve_listing"
  | "remove_listing"
  | "dismiss_report"
  | "uphold_report"
  | "suspend_user"
  | "lift_suspension"
  | "view_passport_image";
export type DecisionReason =
  | "unreadable"
  | "incomplete"
  | "document_expired"
  | "face_mismatch"
  | "unsupported_document"
  | "scam"
  | "misleading"
  | "not_for_sale"
  | "agency"
  | "harassment"
  | "spam"
  | "impersonation"
  | "no_violation"
  | "insufficient_evidence"
  | "already_handled"
  | "suspension_ended"
  | "moderator_error"
  | "other";
export type DecisionAlertPayload = {
  action: ModerationAction;
  address: string | null;
  homeId: string | null;
  note: string | null;
  reason: DecisionReason | null;
};
export type DecisionAlert = {
  createdAt: string;
  id: string;
  kind: "decision";
  payload: DecisionAlertPayload;
  read: boolean;
  userId: string;
};
export type ValueAlertPayload = {
  address: string;
  homeId: string;
  previousSemester: string;
  previousValue: number;
  previousZoneEurM2: number;
  semester: string;
  value: number;
  zoneEurM2: number;
  zoneName: string;
};
export type ValueAlert = {
  createdAt: string;
  id: string;
  kind: "value";
  payload: ValueAlertPayload;
  read: boolean;
  userId: string;
};
export type AlertPage = {
  items: (
    | ({
        kind: "bargain";
      } & ListingAlert)
    | ({
        kind: "decision";
      } & DecisionAlert)
    | ({
        kind: "favourite";
      } & ListingAlert)
    | ({
        kind: "search";
      } & ListingAlert)
    | ({
        kind: "value";
      } & ValueAlert)
  )[];
  nextCursor: string | null;
  unreadCount: number;
};
export type SignInCodeResponse = {
  expiresInSeconds: number;
  identifier: string;
};
export type SignInCodeRequest = {
  email?: string | null;
  language?: "en" | "it";
  phone?: string | null;
};
export type SignInMethodsResponse = {
  email: boolean;
  phone: boolean;
};
export type TokensResponse = {
  accessToken: string;
  refreshToken: string;
};
export type PassportStatus = "none" | "pending" | "verified" | "rejected";
export type Role = "user" | "moderator";
export type UserResponse = {
  biometricLock: boolean | null;
  coinBalance: number;
  displayName: string | null;
  email: string | null;
  id: string;
  language: "en" | "it";
  passportStatus: PassportStatus;
  phone: string | null;
  role: Role;
  suspendedAt: string | null;
  unreadMessageEmails: boolean;
};
export type SessionResponse = {
  accessToken: string;
  refreshToken: string;
  user: UserResponse;
};
export type VerifyCodeRequest = {
  code: string;
  deviceName?: string | null;
  email?: string | null;
  phone?: string | null;
};
export type ChatCounterpart = {
  displayName: string | null;
  id: string;
  isVerified: boolean;
  publicKey: string | null;
};
export type ChatEvent =
  | "visit_proposed"
  | "visit_confirmed"
  | "visit_rescheduled"
  | "visit_cancelled"
  | "offer_made"
  | "offer_countered"
  | "offer_accepted"
  | "offer_declined"
  | "offer_withdrawn"
  | "offer_closed"
  | "sale_updated"
  | "sale_advanced"
  | "sale_completed"
  | "sale_cancelled";
export type MessageKind = "text" | "document" | "event" | "deleted";
export type DocumentMimeType = "application/pdf" | "image/jpeg" | "image/png";
export type ShareStatus = "active" | "expired" | "revoked";
export type DocumentType =
  | "deed"
  | "floor_plan"
  | "cadastral_record"
  | "energy_certificate"
  | "building_permit"
  | "habitability_certificate"
  | "systems_certificate"
  | "condominium"
  | "mortgage"
  | "identity"
  | "other";
export type ShareResponse = {
  documentId: string | null;
  expiresAt: string;
  homeId: string | null;
  id: string;
  mimeType: DocumentMimeType;
  ownerId: string;
  sizeBytes: number;
  status: ShareStatus;
  title: string;
  type: DocumentType;
};
export type PaymentWarning = "iban" | "deposit";
export type ChatMessageResponse = {
  body: string;
  event: ChatEvent | null;
  id: string;
  kind: MessageKind;
  senderId: string | null;
  sentAt: string;
  sequenceNumber: number;
  share: ShareResponse | null;
  subjectId: string | null;
  threadId: string;
  warning: PaymentWarning | null;
};
export type ReadOnlyReason =
  | "counterpart_deleted"
  | "listing_withdrawn"
  | "account_suspended"
  | "blocked_by_me"
  | "passport_required"
  | "counterpart_unavailable";
export type ChatResponse = {
  buyerId: string | null;
  counterpart: ChatCounterpart | null;
  counterpartReadSequenceNumber: number;
  id: string;
  isBlockedByMe: boolean;
  lastActivityAt: string;
  lastMessage: ChatMessageResponse | null;
  listing: ListingCard | UnavailableListing | null;
  listingId: string | null;
  readOnlyReason: ReadOnlyReason | null;
  readSequenceNumber: number;
  role: "buyer" | "seller";
  sellerId: string | null;
  unreadCount: number;
};
export type ChatPage = {
  items: ChatResponse[];
  nextCursor: string | null;
  unreadCount: number;
};
export type OpenChatRequest = {
  listingId: string;
};
export type ChatMessagePage = {
  items: ChatMessageResponse[];
  nextCursor: string | null;
};
export type CreateShareRequest = {
  documentId: string;
  recipientPublicKey: string;
  sealedKey: string;
};
export type SendMessageRequest = {
  body?: string;
  id: string;
  share?: CreateShareRequest | null;
};
export type SaleSide = "buyer" | "seller";
export type OfferStatus =
  | "open"
  | "accepted"
  | "countered"
  | "declined"
  | "withdrawn"
  | "expired"
  | "closed";
export type OfferResponse = {
  amountEur: number;
  author: SaleSide;
  counteredOfferId: string | null;
  createdAt: string;
  expiresAt: string;
  hasMortgageCondition: boolean;
  id: string;
  status: OfferStatus;
};
export type BuyerHomePrefill = {
  address: string;
  areaM2: number;
  balcony: boolean | null;
  bathrooms: number | null;
  cellar: boolean | null;
  condition: Condition | null;
  energyClass: EnergyClass | null;
  energyPerformanceIndex: number | null;
  floor: number | null;
  garden: boolean | null;
  id: string;
  lat: number | null;
  lift: boolean | null;
  lng: number | null;
  parking: boolean | null;
  propertyType: PropertyType | null;
  purchaseDate: string;
  purchasePriceEur: number;
  rooms: number | null;
  terrace: boolean | null;
  year: number | null;
};
export type CancellationReason =
  | "mortgage_refused"
  | "document_problem"
  | "no_agreement"
  | "no_response"
  | "changed_mind"
  | "other"
  | "listing_unavailable"
  | "account_deleted";
export type ChecklistItemId =
  | "energy_certificate"
  | "title_deed"
  | "cadastral_record"
  | "cadastral_plan"
  | "seller_identity"
  | "buyer_identity"
  | "building_permit"
  | "planning_conformity"
  | "habitability_certificate"
  | "systems_certificates"
  | "condominium_papers"
  | "mortgage_approval"
  | "seller_marital_status"
  | "buyer_marital_status";
export type SaleStepKind = "proposal" | "preliminary_contract" | "deed";
export type ChecklistItemResponse = {
  documentType: DocumentType | null;
  id: ChecklistItemId;
  isChecked: boolean;
  isRequiredByLaw: boolean;
  owedBy: SaleSide;
  step: SaleStepKind;
};
export type SaleStatus = "in_progress" | "completed" | "cancelled";
export type SaleStepStatus = "upcoming" | "current" | "done" | "skipped";
export type SaleStepResponse = {
  buyerConfirmedAt: string | null;
  kind: SaleStepKind;
  plannedOn: string | null;
  sellerConfirmedAt: string | null;
  status: SaleStepStatus;
};
export type SaleResponse = {
  buyerHome: BuyerHomePrefill | null;
  cancellationReason: CancellationReason | null;
  cancelledBy: SaleSide | null;
  checklist: ChecklistItemResponse[];
  createdAt: string;
  endedAt: string | null;
  hasMortgageCondition: boolean;
  id: string;
  isBuyerHomeAdded: boolean;
  offerId: string;
  priceEur: number;
  soldOn: string | null;
  status: SaleStatus;
  steps: SaleStepResponse[];
};
export type NegotiationResponse = {
  offers: OfferResponse[];
  sales: SaleResponse[];
  threadId: string;
};
export type CreateOfferRequest = {
  amountEur: number;
  counteredOfferId?: string | null;
  hasMortgageCondition: boolean;
  id: string;
  validityDays: number;
};
export type MarkChatReadRequest = {
  sequenceNumber: number;
};
export type CancelSaleRequest = {
  reason:
    | "mortgage_refused"
    | "document_problem"
    | "no_agreement"
    | "no_response"
    | "changed_mind"
    | "other";
};
export type ChecklistItemRequest = {
  isChecked: boolean;
  itemId: ChecklistItemId;
};
export type SaleStepConfirmationRequest = {
  isConfirmed: boolean;
  kind: SaleStepKind;
};
export type UpdateSaleStepRequest = {
  isSkipped?: boolean;
  kind: SaleStepKind;
  plannedOn?: string | null;
};
export type VisitLocation = {
  address: string;
  lat: number | null;
  lng: number | null;
};
export type VisitStatus =
  | "proposed"
  | "confirmed"
  | "rescheduled"
  | "cancelled"
  | "expired"
  | "completed";
export type VisitResponse = {
  createdAt: string;
  endsAt: string | null;
  id: string;
  location: VisitLocation | null;
  proposedTimes: string[];
  proposerId: string;
  startsAt: string | null;
  status: VisitStatus;
  threadId: string;
};
export type VisitPage = {
  items: VisitResponse[];
  nextCursor: string | null;
};
export type ProposeVisitRequest = {
  id: string;
  times: string[];
};
export type ConfirmVisitRequest = {
  startsAt: string;
};
export type CityBounds = {
  east: number;
  north: number;
  south: number;
  west: number;
};
export type CityResponse = {
  bounds: CityBounds;
  centerLat: number;
  centerLng: number;
  hasApproximateOutlines: boolean;
  id: string;
  localName: string;
  mapAttribution: string | null;
  name: string;
  revision: string;
  semester: string;
};
export type CityList = {
  items: CityResponse[];
};
export type CoinCostsResponse = {
  appraisal: number;
  bill: number;
  listing: number;
  renovation: number;
};
export type WalletResponse = {
  available: number;
  balance: number;
  costs: CoinCostsResponse;
  reserved: number;
};
export type CoinPackResponse = {
  coinCount: number;
  priceEur: number;
  productId: string;
};
export type Store = "app_store" | "google_play";
export type CoinPackListResponse = {
  items: CoinPackResponse[];
  stores: Store[];
};
export type PurchaseResponse = {
  balance: number;
  coinCount: number;
};
export type PurchaseRequest = {
  productId: string;
  receipt: string;
  signature?: string | null;
  store: Store;
};
export type CoinReason =
  | "welcome"
  | "grant"
  | "purchase"
  | "appraisal"
  | "bill"
  | "renovation"
  | "listing";
export type CoinTransactionResponse = {
  balanceAfter: number;
  createdAt: string;
  delta: number;
  id: string;
  reason: CoinReason;
};
export type CoinTransactionPage = {
  items: CoinTransactionResponse[];
  nextCursor: string | null;
};
export type FavouriteResponse = {
  createdAt: string;
  id: string;
  listing: ListingCard | UnavailableListing;
  note: string | null;
};
export type FavouritePage = {
  items: FavouriteResponse[];
  nextCursor: string | null;
};
export type CreateFavouriteRequest = {
  id: string;
};
export type UpdateFavouriteRequest = {
  note: string | null;
};
export type HealthResponse = {
  status: "ok";
};
export type CadastralCategory =
  | "A/1"
  | "A/2"
  | "A/3"
  | "A/4"
  | "A/5"
  | "A/6"
  | "A/7"
  | "A/8"
  | "A/9"
  | "A/11";
export type PrepaymentKeeps = "term" | "payment";
export type PrepaymentResponse = {
  amount: number;
  date: string;
  id: string;
  keeps: PrepaymentKeeps;
};
export type RateChangeResponse = {
  annualRatePct: number;
  date: string;
  id: string;
};
export type MortgageResponse = {
  annualRatePct: number;
  prepayments: PrepaymentResponse[];
  principal: number;
  rateChanges: RateChangeResponse[];
  startDate: string;
  termMonths: number;
};
export type NoValuationReason = "outside_coverage" | "zone_without_quotation";
export type ValueHistoryPoint = {
  date: string;
  isReconstructed: boolean;
  value: number;
};
export type HomeResponse = {
  address: string;
  areaM2: number;
  balcony: boolean | null;
  bathrooms: number | null;
  cadastralCategory: CadastralCategory | null;
  cadastralIncomeEur: number | null;
  cellar: boolean | null;
  condition: Condition | null;
  coverPhotoUrl: string | null;
  coverThumbnailUrl: string | null;
  createdAt: string;
  energyClass: EnergyClass | null;
  energyPerformanceIndex: number | null;
  floor: number | null;
  garden: boolean | null;
  hasNoMortgage: boolean;
  id: string;
  isMainResidence: boolean | null;
  isSoldByDeed: boolean;
  lat: number | null;
  lift: boolean | null;
  lng: number | null;
  mortgage: MortgageResponse | null;
  noValuationReason: NoValuationReason | null;
  ownerId: string;
  ownershipSharePct: number | null;
  parking: boolean | null;
  propertyType: PropertyType | null;
  purchaseDate: string | null;
  purchasePriceEur: number | null;
  rooms: number | null;
  soldOn: string | null;
  soldPriceEur: number | null;
  terrace: boolean | null;
  valuation: ValuationResponse | null;
  valueHistory: ValueHistoryPoint[];
  valueYearAgo: number | null;
  year: number | null;
  zone: ZoneSummary | null;
  zoneId: string | null;
};
export type HomePage = {
  items: HomeResponse[];
  nextCursor: string | null;
};
export type CreateHomeRequest = {
  address: string;
  areaM2: number;
  balcony?: boolean | null;
  bathrooms?: number | null;
  cadastralCategory?: CadastralCategory | null;
  cadastralIncomeEur?: number | null;
  cellar?: boolean | null;
  condition?: Condition | null;
  energyClass?: EnergyClass | null;
  energyPerformanceIndex?: number | null;
  floor?: number | null;
  garden?: boolean | null;
  hasNoMortgage?: boolean;
  id: string;
  isMainResidence?: boolean | null;
  lat?: number | null;
  lift?: boolean | null;
  lng?: number | null;
  ownershipSharePct?: number | null;
  parking?: boolean | null;
  propertyType?: PropertyType | null;
  purchaseDate?: string | null;
  purchasePriceEur?: number | null;
  rooms?: number | null;
  terrace?: boolean | null;
  year?: number | null;
};
export type PrepaymentRequest = {
  amount: number;
  date: string;
  keeps: PrepaymentKeeps;
};
export type RateChangeRequest = {
  annualRatePct: number;
  date: string;
};
export type UpdateHomeRequest = {
  address?: string;
  areaM2?: number;
  balcony?: boolean | null;
  bathrooms?: number | null;
  cadastralCategory?: CadastralCategory | null;
  cadastralIncomeEur?: number | null;
  cellar?: boolean | null;
  condition?: Condition | null;
  energyClass?: EnergyClass | null;
  energyPerformanceIndex?: number | null;
  floor?: number | null;
  garden?: boolean | null;
  hasNoMortgage?: boolean;
  isMainResidence?: boolean | null;
  lat?: number | null;
  lift?: boolean | null;
  lng?: number | null;
  ownershipSharePct?: number | null;
  parking?: boolean | null;
  prepayments?: {
    [key: string]: PrepaymentRequest | null;
  };
  propertyType?: PropertyType | null;
  purchaseDate?: string | null;
  purchasePriceEur?: number | null;
  rateChanges?: {
    [key: string]: RateChangeRequest | null;
  };
  rooms?: number | null;
  terrace?: boolean | null;
  year?: number | null;
};
export type ValuationPage = {
  items: ValuationResponse[];
  nextCursor: string | null;
};
export type BillMethod = "scan" | "manual";
export type BillResponse = {
  amount: number;
  category: BillCategory;
  consumption: number | null;
  createdAt: string;
  homeId: string;
  id: string;
  isCreditNote: boolean;
  method: BillMethod;
  periodEnd: string;
  periodStart: string;
  unit: string | null;
};
export type BillPage = {
  items: BillResponse[];
  nextCursor: string | null;
};
export type CreateBillRequest = {
  amount: number;
  category: BillCategory;
  consumption?: number | null;
  id: string;
  isCreditNote?: boolean;
  method?: BillMethod;
  periodEnd: string;
  periodStart: string;
  unit?: string | null;
};
export type UpdateBillRequest = {
  amount?: number;
  category?: BillCategory;
  consumption?: number | null;
  isCreditNote?: boolean;
  periodEnd?: string;
  periodStart?: string;
  unit?: string | null;
};
export type ComparableCount = {
  count: number;
};
export type PhotoUploadForm = {
  file: Blob;
};
export type DocumentResponse = {
  contentUrl: string | null;
  createdAt: string;
  homeId: string;
  id: string;
  mimeType: DocumentMimeType;
  pageCount: number | null;
  recipientCount: number;
  sharedUntil: string | null;
  sizeBytes: number;
  title: string;
  type: DocumentType;
  wrappedKey: string;
};
export type DocumentPage = {
  items: DocumentResponse[];
  nextCursor: string | null;
};
export type CreateDocumentRequest = {
  id: string;
  mimeType: DocumentMimeType;
  pageCount?: number | null;
  publicKey: string;
  sizeBytes: number;
  title: string;
  type: DocumentType;
  wrappedKey: string;
};
export type UpdateDocumentRequest = {
  title?: string;
  type?: DocumentType;
};
export type CiphertextUploadForm = {
  file: Blob;
};
export type EntryCategory =
  "rent" | "other_income" | "insurance" | "maintenance" | "other_cost";
export type Recurrence = "monthly" | "quarterly" | "semiannual" | "yearly";
export type EntryResponse = {
  amount: number;
  category: EntryCategory;
  createdAt: string;
  date: string;
  endDate: string | null;
  homeId: string;
  id: string;
  label: string | null;
  recurrence: Recurrence | null;
};
export type EntryPage = {
  items: EntryResponse[];
  nextCursor: string | null;
};
export type CreateEntryRequest = {
  amount: number;
  category: EntryCategory;
  date: string;
  endDate?: string | null;
  id: string;
  label?: string | null;
  recurrence?: Recurrence | null;
};
export type UpdateEntryRequest = {
  amount?: number;
  category?: EntryCategory;
  date?: string;
  endDate?: string | null;
  label?: string | null;
  recurrence?: Recurrence | null;
};
export type MortgageTermsRequest = {
  annualRatePct: number;
  principal: number;
  startDate: string;
  termMonths: number;
};
export type PhotoSize = "display" | "thumbnail";
export type QuotePage = {
  items: QuoteResponse[];
  nextCursor: string | null;
};
export type PublicationRequirement =
  "zone" | "text" | "energy_class" | "energy_performance_index";
export type ListingPricePoint = {
  priceEur: number;
  publishedAt: string;
};
export type RemovalReason =
  "scam" | "misleading" | "not_for_sale" | "agency" | "other";
export type SellerListing = {
  address: string | null;
  areaM2: number;
  balcony: boolean | null;
  bargainReason: BargainReason | null;
  bathrooms: number | null;
  cellar: boolean | null;
  condition: Condition | null;
  contactCount: number;
  coverPhoto: ListingPhoto | null;
  createdAt: string;
  energyClass: EnergyClass | null;
  energyPerformanceIndex: number | null;
  envelopePerformanceIndex: number | null;
  floor: number | null;
  floorPlan: ListingPhoto | null;
  garden: boolean | null;
  grossYieldPct: number | null;
  homeId: string | null;
  id: string;
  isBargain: boolean;
  isEnergyExempt: boolean;
  isSellerVerified: boolean;
  lat: number;
  lift: boolean | null;
  lng: number;
  missingRequirements: PublicationRequirement[];
  parking: boolean | null;
  photoCount: number;
  photos: ListingPhoto[];
  priceEur: number;
  priceEurM2: number;
  priceHistory: ListingPricePoint[];
  propertyType: PropertyType | null;
  publishedAt: string | null;
  recentPriceCut: RecentPriceCut | null;
  removalNote: string | null;
  removalReason: RemovalReason | null;
  rooms: number | null;
  saleThreadId: string | null;
  saveCount: number;
  showsExactLocation: boolean;
  soldAt: string | null;
  soldPriceEur: number | null;
  status: ListingStatus;
  terrace: boolean | null;
  text: string;
  viewCount: number;
  year: number | null;
  zone: ZoneSummary;
  zoneDifferencePct: number | null;
  zoneId: string;
  zoneName: string;
};
export type CreateListingRequest = {
  envelopePerformanceIndex?: number | null;
  homeId: string;
  id?: string;
  isEnergyExempt?: boolean;
  priceEur: number;
  showsExactLocation?: boolean;
  text?: string;
};
export type ListingCount = {
  total: number;
};
export type Amenity =
  "lift" | "balcony" | "terrace" | "garden" | "cellar" | "parking";
export type DrawnArea = {
  coordinates: number[][][];
  type: "Polygon";
};
export type Viewport = {
  east: number;
  north: number;
  south: number;
  west: number;
};
export type SearchFilters = {
  amenities?: Amenity[] | null;
  cityId?: string | null;
  conditions?: Condition[] | null;
  drawnArea?: DrawnArea | null;
  hasEnergyCertificate?: boolean | null;
  hasExactLocation?: boolean | null;
  hasFloorPlan?: boolean | null;
  hasPhotos?: boolean | null;
  hasRecentPriceCut?: boolean | null;
  hasVerifiedSeller?: boolean | null;
  isBargain?: boolean | null;
  isBelowZone?: boolean | null;
  isInRisingZone?: boolean | null;
  maxAreaM2?: number | null;
  maxPriceEur?: number | null;
  maxPriceEurM2?: number | null;
  minAreaM2?: number | null;
  minBathrooms?: number | null;
  minEnergyClass?: EnergyClass | null;
  minFloor?: number | null;
  minGrossYieldPct?: number | null;
  minPriceEur?: number | null;
  minRooms?: number | null;
  propertyTypes?: PropertyType[] | null;
  street?: string | null;
  viewport?: Viewport | null;
  zoneIds?: string[] | null;
};
export type ListingPin = {
  bounds: Viewport;
  count: number;
  id: string;
  lat: number;
  listingId: string | null;
  lng: number;
  priceEur: number;
};
export type ListingPinList = {
  items: ListingPin[];
  total: number;
};
export type PinsRequest = {
  amenities?: Amenity[] | null;
  cityId?: string | null;
  conditions?: Condition[] | null;
  drawnArea?: DrawnArea | null;
  hasEnergyCertificate?: boolean | null;
  hasExactLocation?: boolean | null;
  hasFloorPlan?: boolean | null;
  hasPhotos?: boolean | null;
  hasRecentPriceCut?: boolean | null;
  hasVerifiedSeller?: boolean | null;
  isBargain?: boolean | null;
  isBelowZone?: boolean | null;
  isInRisingZone?: boolean | null;
  maxAreaM2?: number | null;
  maxPriceEur?: number | null;
  maxPriceEurM2?: number | null;
  minAreaM2?: number | null;
  minBathrooms?: number | null;
  minEnergyClass?: EnergyClass | null;
  minFloor?: number | null;
  minGrossYieldPct?: number | null;
  minPriceEur?: number | null;
  minRooms?: number | null;
  propertyTypes?: PropertyType[] | null;
  street?: string | null;
  viewport: Viewport;
  zoneIds?: string[] | null;
};
export type QuickPickCounts = {
  bargainCount: number;
  belowZoneCount: number;
  recentPriceCutCount: number;
  risingZoneCount: number;
  risingZoneMinGrowthPct: number;
};
export type MarketListing = {
  address: string | null;
  areaM2: number;
  balcony: boolean | null;
  bargainReason: BargainReason | null;
  bathrooms: number | null;
  cellar: boolean | null;
  condition: Condition | null;
  coverPhoto: ListingPhoto | null;
  energyClass: EnergyClass | null;
  energyPerformanceIndex: number | null;
  envelopePerformanceIndex: number | null;
  floor: number | null;
  garden: boolean | null;
  grossYieldPct: number | null;
  id: string;
  isBargain: boolean;
  isEnergyExempt: boolean;
  isSellerVerified: boolean;
  lat: number;
  lift: boolean | null;
  lng: number;
  matchScore: number | null;
  parking: boolean | null;
  photoCount: number;
  priceEur: number;
  priceEurM2: number;
  propertyType: PropertyType | null;
  publishedAt: string | null;
  recentPriceCut: RecentPriceCut | null;
  rooms: number | null;
  showsExactLocation: boolean;
  soldAt: string | null;
  status: ListingStatus;
  terrace: boolean | null;
  year: number | null;
  zoneDifferencePct: number | null;
  zoneId: string;
  zoneName: string;
};
export type MarketListingPage = {
  items: MarketListing[];
  nextCursor: string | null;
  total: number;
};
export type ListingSort =
  | "newest"
  | "match"
  | "price_ascending"
  | "price_descending"
  | "price_per_m2"
  | "zone_discount"
  | "gross_yield";
export type SearchRequest = {
  amenities?: Amenity[] | null;
  cityId?: string | null;
  conditions?: Condition[] | null;
  cursor?: string | null;
  drawnArea?: DrawnArea | null;
  hasEnergyCertificate?: boolean | null;
  hasExactLocation?: boolean | null;
  hasFloorPlan?: boolean | null;
  hasPhotos?: boolean | null;
  hasRecentPriceCut?: boolean | null;
  hasVerifiedSeller?: boolean | null;
  isBargain?: boolean | null;
  isBelowZone?: boolean | null;
  isInRisingZone?: boolean | null;
  limit?: number;
  maxAreaM2?: number | null;
  maxPriceEur?: number | null;
  maxPriceEurM2?: number | null;
  minAreaM2?: number | null;
  minBathrooms?: number | null;
  minEnergyClass?: EnergyClass | null;
  minFloor?: number | null;
  minGrossYieldPct?: number | null;
  minPriceEur?: number | null;
  minRooms?: number | null;
  propertyTypes?: PropertyType[] | null;
  sort?: ListingSort;
  street?: string | null;
  viewport?: Viewport | null;
  zoneIds?: string[] | null;
};
export type CriterionName = "budget" | "area" | "location" | "needs";
export type MatchCriterion = {
  isMet: boolean;
  maxPoints: number;
  name: CriterionName;
  points: number;
};
export type Match = {
  criteria: MatchCriterion[];
  metNeeds: Amenity[];
  score: number;
  unmetNeeds: Amenity[];
};
export type MarketListingDetail = {
  address: string | null;
  areaM2: number;
  balcony: boolean | null;
  bargainReason: BargainReason | null;
  bathrooms: number | null;
  cellar: boolean | null;
  condition: Condition | null;
  coverPhoto: ListingPhoto | null;
  energyClass: EnergyClass | null;
  energyPerformanceIndex: number | null;
  envelopePerformanceIndex: number | null;
  floor: number | null;
  floorPlan: ListingPhoto | null;
  garden: boolean | null;
  grossYieldPct: number | null;
  id: string;
  isBargain: boolean;
  isEnergyExempt: boolean;
  isOwn: boolean;
  isSellerVerified: boolean;
  lat: number;
  lift: boolean | null;
  lng: number;
  match: Match | null;
  matchScore: number | null;
  parking: boolean | null;
  photoCount: number;
  photos: ListingPhoto[];
  priceEur: number;
  priceEurM2: number;
  priceHistory: ListingPricePoint[];
  propertyType: PropertyType | null;
  publishedAt: string | null;
  recentPriceCut: RecentPriceCut | null;
  rooms: number | null;
  showsExactLocation: boolean;
  soldAt: string | null;
  status: ListingStatus;
  terrace: boolean | null;
  text: string;
  year: number | null;
  zone: ZoneSummary;
  zoneDifferencePct: number | null;
  zoneId: string;
  zoneName: string;
};
export type UpdateListingRequest = {
  envelopePerformanceIndex?: number | null;
  isEnergyExempt?: boolean;
  priceEur?: number;
  showsExactLocation?: boolean;
  text?: string;
};
export type MatchResult = {
  match: Match | null;
};
export type ListingPhotoForm = {
  file: Blob;
  uploadId?: string;
};
export type PhotoOrderRequest = {
  photoIds: string[];
};
export type MarkSoldRequest = {
  soldPriceEur: number;
};
export type QuotationResponse = {
  medianEurM2: number;
  semester: string;
};
export type PriceTrend = {
  growthPct: number | null;
  history: QuotationResponse[];
  medianEurM2: number;
  name: string;
  semester: string;
};
export type MarketPulseResponse = {
  city: PriceTrend | null;
  newMatchCount: number;
  zone: PriceTrend | null;
};
export type MatchProfileResponse = {
  budgetMax: number | null;
  drawnArea: DrawnArea | null;
  minAreaM2: number | null;
  needs: Amenity[];
  zoneIds: string[];
};
export type MatchProfileResult = {
  profile: MatchProfileResponse | null;
};
export type MatchProfileRequest = {
  budgetMax?: number | null;
  drawnArea?: DrawnArea | null;
  minAreaM2?: number | null;
  needs?: Amenity[];
  zoneIds?: string[];
};
export type AccountUpdateRequest = {
  biometricLock?: boolean;
  displayName?: string | null;
  language?: "en" | "it";
  unreadMessageEmails?: boolean;
};
export type DeviceResponse = {
  createdAt: string;
  id: string;
  isCurrent: boolean;
  lastSeenAt: string;
  name: string | null;
};
export type DeviceListResponse = {
  items: DeviceResponse[];
};
export type IdentifierCodeRequest = {
  code: string;
  email?: string | null;
  phone?: string | null;
};
export type SellerListingPage = {
  items: SellerListing[];
  nextCursor: string | null;
};
export type ImageKind = "front" | "back" | "selfie";
export type CaseUser = {
  createdAt: string;
  displayName: string | null;
  id: string;
  isVerified: boolean;
  suspendedAt: string | null;
};
export type AuditEntryResponse = {
  action: ModerationAction;
  createdAt: string;
  id: number;
  imageKind: ImageKind | null;
  moderator: CaseUser | null;
  note: string | null;
  reason: DecisionReason | null;
  subject: CaseUser | null;
};
export type AuditPage = {
  items: AuditEntryResponse[];
  nextCursor: string | null;
};
export type ListingDecisionRequest = {
  action: ModerationAction;
  heldAt: string;
  note?: string | null;
  reason?: DecisionReason | null;
};
export type DecisionRequest = {
  action: ModerationAction;
  note?: string | null;
  reason?: DecisionReason | null;
};
export type QueueCounts = {
  listings: number;
  passports: number;
  reports: number;
};
export type ListingDetail = {
  address: string | null;
  areaM2: number;
  balcony: boolean | null;
  bargainReason: BargainReason | null;
  bathrooms: number | null;
  cellar: boolean | null;
  condition: Condition | null;
  coverPhoto: ListingPhoto | null;
  energyClass: EnergyClass | null;
  energyPerformanceIndex: number | null;
  envelopePerformanceIndex: number | null;
  floor: number | null;
  floorPlan: ListingPhoto | null;
  garden: boolean | null;
  grossYieldPct: number | null;
  id: string;
  isBargain: boolean;
  isEnergyExempt: boolean;
  isSellerVerified: boolean;
  lat: number;
  lift: boolean | null;
  lng: number;
  parking: boolean | null;
  photoCount: number;
  photos: ListingPhoto[];
  priceEur: number;
  priceEurM2: number;
  priceHistory: ListingPricePoint[];
  propertyType: PropertyType | null;
  publishedAt: string | null;
  recentPriceCut: RecentPriceCut | null;
  rooms: number | null;
  showsExactLocation: boolean;
  soldAt: string | null;
  status: ListingStatus;
  terrace: boolean | null;
  text: string;
  year: number | null;
  zone: ZoneSummary;
  zoneDifferencePct: number | null;
  zoneId: string;
  zoneName: string;
};
export type DecisionOption = {
  action: ModerationAction;
  reasons: DecisionReason[];
};
export type ListingCase = {
  hasLowPrice: boolean;
  heldAt: string;
  id: string;
  listing: ListingDetail;
  options: DecisionOption[];
  removalNote: string | null;
  removalReason: RemovalReason | null;
  user: CaseUser;
};
export type IdentityDocumentType =
  "identity_card" | "driving_licence" | "passport";
export type PassportCase = {
  documentType: IdentityDocumentType;
  id: string;
  imageKinds: ImageKind[];
  options: DecisionOption[];
  submittedAt: string;
  user: CaseUser;
};
export type ReportKind = "message" | "user" | "listing";
export type ReportReason =
  | "scam"
  | "misleading"
  | "not_for_sale"
  | "agency"
  | "harassment"
  | "spam"
  | "impersonation"
  | "other";
export type ReportSnapshot = {
  address: string | null;
  areaM2: number | null;
  documentTitle: string | null;
  priceEur: number | null;
  sentAt: string | null;
  text: string;
};
export type ReportCase = {
  createdAt: string;
  id: string;
  kind: ReportKind;
  listing: ListingDetail | null;
  note: string | null;
  options: DecisionOption[];
  reason: ReportReason;
  reporter: CaseUser | null;
  snapshot: ReportSnapshot;
  user: CaseUser;
};
export type ModerationQueues = {
  counts: QueueCounts;
  listings: ListingCase[];
  passports: PassportCase[];
  reports: ReportCase[];
};
export type SuspensionCase = {
  id: string;
  note: string | null;
  options: DecisionOption[];
  reason: DecisionReason | null;
  user: CaseUser;
};
export type SuspensionPage = {
  items: SuspensionCase[];
  nextCursor: string | null;
};
export type NeighbourhoodPrices = {
  cityGrossYieldPct: number | null;
  cityHistory: QuotationResponse[];
  cityMedianEurM2: number | null;
  cityMonthlyRentEurM2: number | null;
  grossYieldPct: number | null;
  history: QuotationResponse[];
  rank: number | null;
  rankedZoneCount: number;
};
export type PointCategory =
  | "metro_station"
  | "rail_station"
  | "park_or_playground"
  | "preschool"
  | "primary_school"
  | "middle_school"
  | "market"
  | "supermarket"
  | "pharmacy"
  | "tram_stop"
  | "bus_stop"
  | "nursery"
  | "high_school"
  | "emergency_room"
  | "community_health_centre"
  | "convenience_store";
export type NeighbourhoodPlace = {
  detail: string;
  distanceM: number;
  lat: number;
  lng: number;
  name: string;
};
export type AmenityCategoryReport = {
  category: PointCategory;
  nearbyCount: number | null;
  places: NeighbourhoodPlace[];
};
export type AmenityTopic =
  "transport" | "schools" | "health" | "green_space" | "shops";
export type AmenityTopicReport = {
  categories: AmenityCategoryReport[];
  cityMedianCount: number | null;
  nearbyCount: number | null;
  topic: AmenityTopic;
  zonesWithFewerPct: number | null;
};
export type NeighbourhoodReport = {
  city: CityResponse;
  lat: number;
  lng: number;
  prices: NeighbourhoodPrices;
  topics: AmenityTopicReport[];
  walkingRadiusM: number;
  zone: ZoneSummary;
};
export type NeighbourhoodResponse = {
  report: NeighbourhoodReport | null;
};
export type RejectionReason =
  | "unreadable"
  | "incomplete"
  | "document_expired"
  | "face_mismatch"
  | "unsupported_document"
  | "other"
  | "review_expired";
export type PassportSubmissionResponse = {
  decidedAt: string | null;
  documentType: IdentityDocumentType;
  imagesExpireAt: string | null;
  rejectionNote: string | null;
  rejectionReason: RejectionReason | null;
  requestedListingId: string | null;
  submittedAt: string;
};
export type PassportResponse = {
  status: PassportStatus;
  submission: PassportSubmissionResponse | null;
};
export type PassportForm = {
  back?: Blob | null;
  documentType: IdentityDocumentType;
  front: Blob;
  requestedListingId?: string | null;
  selfie: Blob;
};
export type PriceCheckEstimate = {
  high: number;
  low: number;
  typicalAskingPrice: number;
  value: number;
};
export type PriceLevel =
  "suspicious" | "bargain" | "fair" | "high" | "very_high";
export type PriceBandResponse = {
  level: PriceLevel;
  maxPriceEur: number | null;
};
export type PriceVerdict = {
  askingPriceEur: number;
  bands: PriceBandResponse[];
  level: PriceLevel;
};
export type PriceCheckResponse = {
  estimate: PriceCheckEstimate | null;
  lat: number;
  lng: number;
  noEstimateReason: NoValuationReason | null;
  resolvedAddress: AddressResponse | null;
  verdict: PriceVerdict | null;
  zone: ZoneSummary | null;
};
export type CreateReportRequest = {
  kind: ReportKind;
  note?: string | null;
  reason: ReportReason;
  targetId: string;
};
export type SavedFilters = {
  amenities?: Amenity[] | null;
  cityId?: string | null;
  conditions?: Condition[] | null;
  drawnArea?: DrawnArea | null;
  hasEnergyCertificate?: boolean | null;
  hasExactLocation?: boolean | null;
  hasFloorPlan?: boolean | null;
  hasPhotos?: boolean | null;
  hasRecentPriceCut?: boolean | null;
  hasVerifiedSeller?: boolean | null;
  isBargain?: boolean | null;
  isBelowZone?: boolean | null;
  isInRisingZone?: boolean | null;
  maxAreaM2?: number | null;
  maxPriceEur?: number | null;
  maxPriceEurM2?: number | null;
  minAreaM2?: number | null;
  minBathrooms?: number | null;
  minEnergyClass?: EnergyClass | null;
  minFloor?: number | null;
  minGrossYieldPct?: number | null;
  minPriceEur?: number | null;
  minRooms?: number | null;
  propertyTypes?: PropertyType[] | null;
  street?: string | null;
  viewport?: Viewport | null;
  zoneIds?: string[] | null;
};
export type SavedSearchResponse = {
  alert: boolean;
  createdAt: string;
  filters: SavedFilters;
  id: string;
  name: string;
};
export type SavedSearchPage = {
  items: SavedSearchResponse[];
  nextCursor: string | null;
};
export type CreateSavedSearchRequest = {
  alert?: boolean;
  filters: SearchFilters;
  id: string;
  name: string;
};
export type UpdateSavedSearchRequest = {
  alert?: boolean;
  name?: string;
};
export type SpokenEstimateResponse = {
  retryParameter: ("address" | "area") | null;
  speech: string;
};
export type SpokenEstimateRequest = {
  address: string;
  areaM2: number;
  language: "en" | "it";
};
export type AgencyFees = {
  commissionPct: number;
  source: string;
  vatPct: number;
  year: number;
};
export type CapitalGainsRules = {
  flatRatePct: number;
  source: string;
  superbonusTaxableYears: number;
  taxableYears: number;
  year: number;
};
export type MunicipalImuRate = {
  cityId: string;
  mainResidenceRatePct: number;
  source: string;
  standardRatePct: number;
  year: number;
};
export type ImuRules = {
  luxuryCategories: string[];
  mainResidenceCredit: number;
  multiplier: number;
  municipalRates: MunicipalImuRate[];
  revaluationPct: number;
  source: string;
};
export type NotaryFees = {
  loanDeedFee: number;
  saleDeedFee: number;
  source: string;
  year: number;
};
export type PurchaseRates = {
  cadastralMultiplier: number;
  loanTaxRatePct: number;
  registrationRatePct: number;
};
export type PurchaseRules = {
  firstHome: PurchaseRates;
  fixedTaxes: number;
  luxuryCategories: string[];
  minimumRegistrationTax: number;
  otherHome: PurchaseRates;
  source: string;
  year: number;
};
export type TaxRates = {
  agency: AgencyFees;
  capitalGains: CapitalGainsRules;
  imu: ImuRules;
  notary: NotaryFees;
  purchase: PurchaseRules;
};
export type VaultKeysResponse = {
  publicKey: string | null;
  wrappedKeys: string | null;
};
export type PublicKeyRequest = {
  publicKey: string;
};
export type RecoveryRequest = {
  publicKey: string;
  wrappedKeys: string;
};
export type ShareAccessResponse = {
  contentUrl: string;
  documentId: string;
  id: string;
  mimeType: DocumentMimeType;
  sealedKey: string;
  sizeBytes: number;
  title: string;
  type: DocumentType;
};
export type MultiPolygon = {
  coordinates: number[][][][];
  type: "MultiPolygon";
};
export type ZoneResponse = {
  centerLat: number;
  centerLng: number;
  city: string;
  cityId: string;
  code: string;
  description: string | null;
  growth12mPct: number | null;
  id: string;
  maxEurM2: number | null;
  medianEurM2: number | null;
  minEurM2: number | null;
  monthlyRentEurM2: number | null;
  name: string;
  polygon: MultiPolygon | null;
  semester: string;
  updatedAt: string;
};
export type ZoneList = {
  city: CityResponse;
  items: ZoneResponse[];
};
export type ZoneDetail = {
  centerLat: number;
  centerLng: number;
  city: string;
  cityId: string;
  code: string;
  description: string | null;
  growth12mPct: number | null;
  history: QuotationResponse[];
  id: string;
  isRetired: boolean;
  maxEurM2: number | null;
  medianEurM2: number | null;
  minEurM2: number | null;
  monthlyRentEurM2: number | null;
  name: string;
  polygon: MultiPolygon;
  semester: string;
  updatedAt: string;
};
export const {
  useSearchAddressesQuery,
  useLazySearchAddressesQuery,
  useFindNearestAddressQuery,
  useLazyFindNearestAddressQuery,
  useStartAppraisalMutation,
  useGetAppraisalAccuracyQuery,
  useLazyGetAppraisalAccuracyQuery,
  useStartBillReadingMutation,
  useListAiJobsQuery,
  useLazyListAiJobsQuery,
  useGetAiJobQuery,
  useLazyGetAiJobQuery,
  useAcknowledgeAiJobMutation,
  useStartListingDraftMutation,
  useStartRenovationQuoteMutation,
  useListAlertsQuery,
  useLazyListAlertsQuery,
  useMarkAllAlertsReadMutation,
  useMarkAlertReadMutation,
  useRequestSignInCodeMutation,
  useGetSignInMethodsQuery,
  useLazyGetSignInMethodsQuery,
  useRefreshSessionMutation,
  useSignOutMutation,
  useVerifySignInCodeMutation,
  useListChatsQuery,
  useLazyListChatsQuery,
  useOpenChatMutation,
  useGetChatQuery,
  useLazyGetChatQuery,
  useUnblockCounterpartMutation,
  useBlockCounterpartMutation,
  useListChatMessagesQuery,
  useLazyListChatMessagesQuery,
  useSendChatMessageMutation,
  useGetNegotiationQuery,
  useLazyGetNegotiationQuery,
  useCreateOfferMutation,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useWithdrawOfferMutation,
  useMarkChatReadMutation,
  useCancelSaleMutation,
  useSetSaleChecklistItemMutation,
  useSetSaleStepConfirmationMutation,
  useUpdateSaleStepMutation,
  useListVisitsQuery,
  useLazyListVisitsQuery,
  useProposeVisitMutation,
  useCancelVisitMutation,
  useConfirmVisitMutation,
  useRescheduleVisitMutation,
  useListCitiesQuery,
  useLazyListCitiesQuery,
  useGetWalletQuery,
  useLazyGetWalletQuery,
  useListCoinPacksQuery,
  useLazyListCoinPacksQuery,
  useRedeemPurchaseMutation,
  useListCoinTransactionsQuery,
  useLazyListCoinTransactionsQuery,
  useListFavouritesQuery,
  useLazyListFavouritesQuery,
  useCreateFavouriteMutation,
  useDeleteFavouriteMutation,
  useUpdateFavouriteMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useListHomesQuery,
  useLazyListHomesQuery,
  useCreateHomeMutation,
  useDeleteHomeMutation,
  useGetHomeQuery,
  useLazyGetHomeQuery,
  useUpdateHomeMutation,
  useListAppraisalsQuery,
  useLazyListAppraisalsQuery,
  useListBillsQuery,
  useLazyListBillsQuery,
  useCreateBillMutation,
  useDeleteBillMutation,
  useUpdateBillMutation,
  useCountComparablesQuery,
  useLazyCountComparablesQuery,
  useRemoveHomeCoverMutation,
  useReplaceHomeCoverMutation,
  useListDocumentsQuery,
  useLazyListDocumentsQuery,
  useCreateDocumentMutation,
  useDeleteDocumentMutation,
  useUpdateDocumentMutation,
  useGetDocumentContentQuery,
  useLazyGetDocumentContentQuery,
  useUploadDocumentContentMutation,
  useListEntriesQuery,
  useLazyListEntriesQuery,
  useCreateEntryMutation,
  useDeleteEntryMutation,
  useUpdateEntryMutation,
  useRemoveMortgageMutation,
  useSetMortgageTermsMutation,
  useGetHomePhotoQuery,
  useLazyGetHomePhotoQuery,
  useListRenovationQuotesQuery,
  useLazyListRenovationQuotesQuery,
  useDeleteRenovationQuoteMutation,
  useGetRenovationQuotePdfQuery,
  useLazyGetRenovationQuotePdfQuery,
  useUndoHomeSaleMutation,
  useListValuationsQuery,
  useLazyListValuationsQuery,
  useGetAppraisalReportQuery,
  useLazyGetAppraisalReportQuery,
  useCreateListingMutation,
  useCountListingsQuery,
  useLazyCountListingsQuery,
  useListListingPinsQuery,
  useLazyListListingPinsQuery,
  useCountQuickPicksQuery,
  useLazyCountQuickPicksQuery,
  useSearchListingsQuery,
  useLazySearchListingsQuery,
  useDeleteListingMutation,
  useGetListingQuery,
  useLazyGetListingQuery,
  useUpdateListingMutation,
  useRemoveFloorPlanMutation,
  useReplaceFloorPlanMutation,
  useGetListingMatchQuery,
  useLazyGetListingMatchQuery,
  usePauseListingMutation,
  useAddListingPhotoMutation,
  useAddHomeCoverToListingMutation,
  useReorderListingPhotosMutation,
  useRemoveListingPhotoMutation,
  useGetListingPhotoQuery,
  useLazyGetListingPhotoQuery,
  usePublishListingMutation,
  useMarkListingSoldMutation,
  useGetMapGlyphsQuery,
  useLazyGetMapGlyphsQuery,
  useGetMapFeaturesQuery,
  useLazyGetMapFeaturesQuery,
  useGetMapStyleQuery,
  useLazyGetMapStyleQuery,
  useGetMapTileQuery,
  useLazyGetMapTileQuery,
  useGetMarketPulseQuery,
  useLazyGetMarketPulseQuery,
  useDeleteMatchProfileMutation,
  useGetMatchProfileQuery,
  useLazyGetMatchProfileQuery,
  useSetMatchProfileMutation,
  useDeleteAccountMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useListDevicesQuery,
  useLazyListDevicesQuery,
  useSignOutDeviceMutation,
  useExportAccountQuery,
  useLazyExportAccountQuery,
  useAddIdentifierMutation,
  useListOwnListingsQuery,
  useLazyListOwnListingsQuery,
  useGetOwnListingQuery,
  useLazyGetOwnListingQuery,
  useListAuditEntriesQuery,
  useLazyListAuditEntriesQuery,
  useDecideListingMutation,
  useDecidePassportMutation,
  useGetPassportImageQuery,
  useLazyGetPassportImageQuery,
  useGetModerationQueuesQuery,
  useLazyGetModerationQueuesQuery,
  useDecideReportMutation,
  useListSuspensionsQuery,
  useLazyListSuspensionsQuery,
  useLiftSuspensionMutation,
  useGetNeighbourhoodReportQuery,
  useLazyGetNeighbourhoodReportQuery,
  useGetPassportQuery,
  useLazyGetPassportQuery,
  useSubmitPassportMutation,
  useCheckPriceQuery,
  useLazyCheckPriceQuery,
  useCreateReportMutation,
  useListSavedSearchesQuery,
  useLazyListSavedSearchesQuery,
  useCreateSavedSearchMutation,
  useDeleteSavedSearchMutation,
  useUpdateSavedSearchMutation,
  useComposeSpokenEstimateMutation,
  useGetTaxRatesQuery,
  useLazyGetTaxRatesQuery,
  useGetVaultKeysQuery,
  useLazyGetVaultKeysQuery,
  useCreateVaultKeysMutation,
  useSetVaultRecoveryMutation,
  useResetVaultMutation,
  useRevokeDocumentShareMutation,
  useGetDocumentShareQuery,
  useLazyGetDocumentShareQuery,
  useGetSharedDocumentContentQuery,
  useLazyGetSharedDocumentContentQuery,
  useListZonesQuery,
  useLazyListZonesQuery,
  useGetZoneQuery,
  useLazyGetZoneQuery,
} = injectedRtkApi;
