import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'service',
  'vehicles',
  'saved_vehicles',
  'media',
  'auth',
  'profile',
  'orders',
  'offers',
  'finance_applications',
  'notifications',
  'messages',
  'alerts',
  'content',
  'events',
  'places',
  'account_deletion',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['service'],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/ready` }),
        providesTags: ['service'],
      }),
      getStorePolicy: build.query<GetStorePolicyApiResponse, GetStorePolicyApiArg>({
        query: () => ({ url: `/store-policy` }),
        providesTags: ['service'],
      }),
      listVehicles: build.query<ListVehiclesApiResponse, ListVehiclesApiArg>({
        query: (queryArg) => ({
          url: `/vehicles`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search_query: queryArg.searchQuery,
            type: queryArg['type'],
            make: queryArg.make,
            year_min: queryArg.yearMin,
            year_max: queryArg.yearMax,
            price_min_cents: queryArg.priceMinCents,
            price_max_cents: queryArg.priceMaxCents,
            mileage_max: queryArg.mileageMax,
            sort: queryArg.sort,
          },
        }),
        providesTags: ['vehicles'],
      }),
      listVehicleMakes: build.query<ListVehicleMakesApiResponse, ListVehicleMakesApiArg>({
        query: () => ({ url: `/vehicles/makes` }),
        providesTags: ['vehicles'],
      }),
      getVehicle: build.query<GetVehicleApiResponse, GetVehicleApiArg>({
        query: (queryArg) => ({ url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}` }),
        providesTags: ['vehicles'],
      }),
      listSavedVehicles: build.query<ListSavedVehiclesApiResponse, ListSavedVehiclesApiArg>({
        query: (queryArg) => ({
          url: `/saved-vehicles`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['saved_vehicles'],
      }),
      listSavedVehicleIds: build.query<ListSavedVehicleIdsApiResponse, ListSavedVehicleIdsApiArg>({
        query: () => ({ url: `/saved-vehicles/ids` }),
        providesTags: ['saved_vehicles'],
      }),
      saveVehicle: build.mutation<SaveVehicleApiResponse, SaveVehicleApiArg>({
        query: (queryArg) => ({
          url: `/saved-vehicles/${encodeURIComponent(String(queryArg.vehicleId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['saved_vehicles'],
      }),
      unsaveVehicle: build.mutation<UnsaveVehicleApiResponse, UnsaveVehicleApiArg>({
        query: (queryArg) => ({
          url: `/saved-vehicles/${encodeURIComponent(String(queryArg.vehicleId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['saved_vehicles'],
      }),
      listInventory: build.query<ListInventoryApiResponse, ListInventoryApiArg>({
        query: (queryArg) => ({
          url: `/staff/vehicles`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search_query: queryArg.searchQuery,
            status: queryArg.status,
          },
        }),
        providesTags: ['vehicles'],
      }),
      createVehicle: build.mutation<CreateVehicleApiResponse, CreateVehicleApiArg>({
        query: (queryArg) => ({ url: `/staff/vehicles`, method: 'POST', body: queryArg.vehicleCreate }),
        invalidatesTags: ['vehicles'],
      }),
      getInventoryVehicle: build.query<GetInventoryVehicleApiResponse, GetInventoryVehicleApiArg>({
        query: (queryArg) => ({ url: `/staff/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}` }),
        providesTags: ['vehicles'],
      }),
      updateVehicle: build.mutation<UpdateVehicleApiResponse, UpdateVehicleApiArg>({
        query: (queryArg) => ({
          url: `/staff/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}`,
          method: 'PUT',
          body: queryArg.vehicleUpdate,
        }),
        invalidatesTags: ['vehicles'],
      }),
      applyVehicleAction: build.mutation<ApplyVehicleActionApiResponse, ApplyVehicleActionApiArg>({
        query: (queryArg) => ({
          url: `/staff/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/${encodeURIComponent(String(queryArg.action))}`,
          method: 'POST',
        }),
        invalidatesTags: ['vehicles'],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({ url: `/media`, method: 'POST', body: queryArg.bodyUploadMedia }),
        invalidatesTags: ['media'],
      }),
      downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.key))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ['media'],
      }),
      requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
        query: (queryArg) => ({ url: `/auth/code`, method: 'POST', body: queryArg.codeRequest }),
        invalidatesTags: ['auth'],
      }),
      verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
        query: (queryArg) => ({ url: `/auth/verify`, method: 'POST', body: queryArg.codeVerification }),
        invalidatesTags: ['auth'],
      }),
      deleteSession: build.mutation<DeleteSessionApiResponse, DeleteSessionApiArg>({
        query: () => ({ url: `/auth/session`, method: 'DELETE' }),
        invalidatesTags: ['auth'],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/profile` }),
        providesTags: ['profile'],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: (queryArg) => ({ url: `/profile`, method: 'PATCH', body: queryArg.profileChanges }),
        invalidatesTags: ['profile'],
      }),
      previewOrder: build.query<PreviewOrderApiResponse, PreviewOrderApiArg>({
        query: (queryArg) => ({ url: `/orders/preview`, method: 'POST', body: queryArg.orderPreviewRequest }),
        providesTags: [],
      }),
      getOrderBillOfSale: build.query<GetOrderBillOfSaleApiResponse, GetOrderBillOfSaleApiArg>({
        query: (queryArg) => ({ url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/bill-of-sale` }),
        providesTags: [],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          method: 'POST',
          body: queryArg.orderCreate,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['orders', 'vehicles', 'offers', 'finance_applications'],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['orders'],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({ url: `/orders/${encodeURIComponent(String(queryArg.orderId))}` }),
        providesTags: ['orders'],
      }),
      payDeposit: build.mutation<PayDepositApiResponse, PayDepositApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/deposit`,
          method: 'POST',
          body: queryArg.cardInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['orders', 'vehicles'],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['orders', 'vehicles', 'offers', 'finance_applications'],
      }),
      confirmTitle: build.mutation<ConfirmTitleApiResponse, ConfirmTitleApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/confirm-title`,
          method: 'POST',
        }),
        invalidatesTags: ['orders'],
      }),
      requestRefund: build.mutation<RequestRefundApiResponse, RequestRefundApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/request-refund`,
          method: 'POST',
          body: queryArg.refundRequest,
        }),
        invalidatesTags: ['orders'],
      }),
      withdrawRefund: build.mutation<WithdrawRefundApiResponse, WithdrawRefundApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/withdraw-refund`,
          method: 'POST',
        }),
        invalidatesTags: ['orders'],
      }),
      listStaffOrders: build.query<ListStaffOrdersApiResponse, ListStaffOrdersApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
            number: queryArg['number'],
          },
        }),
        providesTags: ['orders'],
      }),
      getStaffOrder: build.query<GetStaffOrderApiResponse, GetStaffOrderApiArg>({
        query: (queryArg) => ({ url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}` }),
        providesTags: ['orders'],
      }),
      recordOrderPayment: build.mutation<RecordOrderPaymentApiResponse, RecordOrderPaymentApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/payments`,
          method: 'POST',
          body: queryArg.orderPaymentRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['orders', 'vehicles', 'offers', 'finance_applications'],
      }),
      extendOrderBalance: build.mutation<ExtendOrderBalanceApiResponse, ExtendOrderBalanceApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/extend-balance`,
          method: 'POST',
          body: queryArg.orderDateRequest,
        }),
        invalidatesTags: ['orders'],
      }),
      startOrderPaperwork: build.mutation<StartOrderPaperworkApiResponse, StartOrderPaperworkApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/start-paperwork`,
          method: 'POST',
          body: queryArg.staffOrderRequest,
        }),
        invalidatesTags: ['orders'],
      }),
      scheduleOrderDelivery: build.mutation<ScheduleOrderDeliveryApiResponse, ScheduleOrderDeliveryApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/schedule-delivery`,
          method: 'POST',
          body: queryArg.orderDateRequest,
        }),
        invalidatesTags: ['orders'],
      }),
      recordOrderDelivery: build.mutation<RecordOrderDeliveryApiResponse, RecordOrderDeliveryApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/deliver`,
          method: 'POST',
          body: queryArg.orderDeliveryRequest,
        }),
        invalidatesTags: ['orders', 'vehicles', 'offers', 'finance_applications'],
      }),
      failTradeInspection: build.mutation<FailTradeInspectionApiResponse, FailTradeInspectionApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/fail-trade-inspection`,
          method: 'POST',
          body: queryArg.orderReasonRequest,
        }),
        invalidatesTags: ['orders', 'vehicles', 'offers', 'finance_applications'],
      }),
      cancelOrderAsStaff: build.mutation<CancelOrderAsStaffApiResponse, CancelOrderAsStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/cancel`,
          method: 'POST',
          body: queryArg.orderReasonRequest,
        }),
        invalidatesTags: ['orders', 'vehicles', 'offers', 'finance_applications'],
      }),
      recordTitleSent: build.mutation<RecordTitleSentApiResponse, RecordTitleSentApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/title-sent`,
          method: 'POST',
          body: queryArg.orderNoteRequest,
        }),
        invalidatesTags: ['orders'],
      }),
      recordTitleReceived: build.mutation<RecordTitleReceivedApiResponse, RecordTitleReceivedApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/title-received`,
          method: 'POST',
          body: queryArg.staffOrderRequest,
        }),
        invalidatesTags: ['orders'],
      }),
      completeOrderRefund: build.mutation<CompleteOrderRefundApiResponse, CompleteOrderRefundApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/complete-refund`,
          method: 'POST',
          body: queryArg.orderReadingRequest,
        }),
        invalidatesTags: ['orders', 'vehicles', 'offers', 'finance_applications'],
      }),
      rejectOrderRefund: build.mutation<RejectOrderRefundApiResponse, RejectOrderRefundApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/reject-refund`,
          method: 'POST',
          body: queryArg.orderReasonRequest,
        }),
        invalidatesTags: ['orders'],
      }),
      recordOrderRefund: build.mutation<RecordOrderRefundApiResponse, RecordOrderRefundApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/refunds`,
          method: 'POST',
          body: queryArg.orderRefundRecordRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['orders'],
      }),
      attachOrderDocument: build.mutation<AttachOrderDocumentApiResponse, AttachOrderDocumentApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/documents`,
          method: 'POST',
          body: queryArg.orderDocumentRequest,
        }),
        invalidatesTags: ['orders'],
      }),
      removeOrderDocument: build.mutation<RemoveOrderDocumentApiResponse, RemoveOrderDocumentApiArg>({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.orderId))}/documents/${encodeURIComponent(String(queryArg.key))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['orders'],
      }),
      createFinanceApplication: build.mutation<CreateFinanceApplicationApiResponse, CreateFinanceApplicationApiArg>({
        query: (queryArg) => ({
          url: `/finance-applications`,
          method: 'POST',
          body: queryArg.financeApplicationCreate,
        }),
        invalidatesTags: ['finance_applications'],
      }),
      selectFinanceQuote: build.mutation<SelectFinanceQuoteApiResponse, SelectFinanceQuoteApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/finance-quote`,
          method: 'PUT',
          body: queryArg.financeQuoteSelection,
        }),
        invalidatesTags: ['finance_applications', 'orders'],
      }),
      listLoans: build.query<ListLoansApiResponse, ListLoansApiArg>({
        query: (queryArg) => ({
          url: `/staff/loans`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            stage: queryArg.stage,
          },
        }),
        providesTags: ['finance_applications', 'orders'],
      }),
      getLoan: build.query<GetLoanApiResponse, GetLoanApiArg>({
        query: (queryArg) => ({ url: `/staff/loans/${encodeURIComponent(String(queryArg.quoteId))}` }),
        providesTags: ['finance_applications', 'orders'],
      }),
      approveLoan: build.mutation<ApproveLoanApiResponse, ApproveLoanApiArg>({
        query: (queryArg) => ({
          url: `/staff/loans/${encodeURIComponent(String(queryArg.quoteId))}/approve`,
          method: 'POST',
        }),
        invalidatesTags: ['finance_applications', 'orders'],
      }),
      declineLoan: build.mutation<DeclineLoanApiResponse, DeclineLoanApiArg>({
        query: (queryArg) => ({
          url: `/staff/loans/${encodeURIComponent(String(queryArg.quoteId))}/decline`,
          method: 'POST',
          body: queryArg.loanDecline,
        }),
        invalidatesTags: ['finance_applications', 'orders', 'vehicles'],
      }),
      listOffers: build.query<ListOffersApiResponse, ListOffersApiArg>({
        query: (queryArg) => ({
          url: `/offers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            is_usable_trade: queryArg.isUsableTrade,
            open_vin: queryArg.openVin,
          },
        }),
        providesTags: ['offers'],
      }),
      createOffer: build.mutation<CreateOfferApiResponse, CreateOfferApiArg>({
        query: (queryArg) => ({ url: `/offers`, method: 'POST', body: queryArg.offerCreate }),
        invalidatesTags: ['offers'],
      }),
      getOffer: build.query<GetOfferApiResponse, GetOfferApiArg>({
        query: (queryArg) => ({ url: `/offers/${encodeURIComponent(String(queryArg.offerId))}` }),
        providesTags: ['offers'],
      }),
      acceptOffer: build.mutation<AcceptOfferApiResponse, AcceptOfferApiArg>({
        query: (queryArg) => ({
          url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/accept`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['offers'],
      }),
      declineOffer: build.mutation<DeclineOfferApiResponse, DeclineOfferApiArg>({
        query: (queryArg) => ({
          url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['offers'],
      }),
      withdrawOffer: build.mutation<WithdrawOfferApiResponse, WithdrawOfferApiArg>({
        query: (queryArg) => ({
          url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/withdraw`,
          method: 'POST',
        }),
        invalidatesTags: ['offers'],
      }),
      setOfferBankAccount: build.mutation<SetOfferBankAccountApiResponse, SetOfferBankAccountApiArg>({
        query: (queryArg) => ({
          url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/bank-account`,
          method: 'PUT',
          body: queryArg.bankAccountInput,
        }),
        invalidatesTags: ['offers', 'orders'],
      }),
      setOfferPickupAddress: build.mutation<SetOfferPickupAddressApiResponse, SetOfferPickupAddressApiArg>({
        query: (queryArg) => ({
          url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/pickup-address`,
          method: 'PUT',
          body: queryArg.address,
        }),
        invalidatesTags: ['offers'],
      }),
      setOfferDocuments: build.mutation<SetOfferDocumentsApiResponse, SetOfferDocumentsApiArg>({
        query: (queryArg) => ({
          url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/documents`,
          method: 'PUT',
          body: queryArg.offerDocumentsInput,
        }),
        invalidatesTags: ['offers', 'orders'],
      }),
      listOfferQueue: build.query<ListOfferQueueApiResponse, ListOfferQueueApiArg>({
        query: (queryArg) => ({
          url: `/staff/offers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            queue: queryArg.queue,
          },
        }),
        providesTags: ['offers'],
      }),
      getStaffOffer: build.query<GetStaffOfferApiResponse, GetStaffOfferApiArg>({
        query: (queryArg) => ({ url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}` }),
        providesTags: ['offers'],
      }),
      priceOffer: build.mutation<PriceOfferApiResponse, PriceOfferApiArg>({
        query: (queryArg) => ({
          url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/price`,
          method: 'POST',
          body: queryArg.offerPriceInput,
        }),
        invalidatesTags: ['offers'],
      }),
      refuseOffer: build.mutation<RefuseOfferApiResponse, RefuseOfferApiArg>({
        query: (queryArg) => ({
          url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/refuse`,
          method: 'POST',
          body: queryArg.offerNoteInput,
        }),
        invalidatesTags: ['offers'],
      }),
      requestOfferDocuments: build.mutation<RequestOfferDocumentsApiResponse, RequestOfferDocumentsApiArg>({
        query: (queryArg) => ({
          url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/request-documents`,
          method: 'POST',
          body: queryArg.offerNoteInput,
        }),
        invalidatesTags: ['offers', 'orders'],
      }),
      recordOfferShortfall: build.mutation<RecordOfferShortfallApiResponse, RecordOfferShortfallApiArg>({
        query: (queryArg) => ({
          url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/shortfall`,
          method: 'POST',
          body: queryArg.shortfallInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['offers'],
      }),
      startOfferPickup: build.mutation<StartOfferPickupApiResponse, StartOfferPickupApiArg>({
        query: (queryArg) => ({
          url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/start-pickup`,
          method: 'POST',
        }),
        invalidatesTags: ['offers'],
      }),
      passOfferInspection: build.mutation<PassOfferInspectionApiResponse, PassOfferInspectionApiArg>({
        query: (queryArg) => ({
          url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/pass-inspection`,
          method: 'POST',
        }),
        invalidatesTags: ['offers'],
      }),
      reviseOffer: build.mutation<ReviseOfferApiResponse, ReviseOfferApiArg>({
        query: (queryArg) => ({
          url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/revise`,
          method: 'POST',
          body: queryArg.offerRevisionInput,
        }),
        invalidatesTags: ['offers'],
      }),
      rejectOffer: build.mutation<RejectOfferApiResponse, RejectOfferApiArg>({
        query: (queryArg) => ({
          url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/reject`,
          method: 'POST',
          body: queryArg.offerNoteInput,
        }),
        invalidatesTags: ['offers'],
      }),
      recordOfferPayout: build.mutation<RecordOfferPayoutApiResponse, RecordOfferPayoutApiArg>({
        query: (queryArg) => ({
          url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/payouts/${encodeURIComponent(String(queryArg.payoutId))}/record`,
          method: 'POST',
          body: queryArg.payoutRecordInput,
        }),
        invalidatesTags: ['offers'],
      }),
      downloadOfferBillOfSale: build.query<DownloadOfferBillOfSaleApiResponse, DownloadOfferBillOfSaleApiArg>({
        query: (queryArg) => ({ url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/bill-of-sale` }),
        providesTags: ['offers'],
      }),
      getPricesAfterTrade: build.query<GetPricesAfterTradeApiResponse, GetPricesAfterTradeApiArg>({
        query: (queryArg) => ({
          url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/prices-after-trade`,
          params: {
            price_cents: queryArg.priceCents,
          },
        }),
        providesTags: ['offers'],
      }),
      getLatestFinanceApplication: build.query<
        GetLatestFinanceApplicationApiResponse,
        GetLatestFinanceApplicationApiArg
      >({
        query: () => ({ url: `/finance-applications/latest` }),
        providesTags: ['finance_applications'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notifications'],
      }),
      countUnreadNotifications: build.query<CountUnreadNotificationsApiResponse, CountUnreadNotificationsApiArg>({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ['notifications'],
      }),
      markAllNotificationsRead: build.mutation<MarkAllNotificationsReadApiResponse, MarkAllNotificationsReadApiArg>({
        query: () => ({ url: `/notifications/read`, method: 'POST' }),
        invalidatesTags: ['notifications'],
      }),
      markNotificationRead: build.mutation<MarkNotificationReadApiResponse, MarkNotificationReadApiArg>({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['notifications'],
      }),
      listThreads: build.query<ListThreadsApiResponse, ListThreadsApiArg>({
        query: (queryArg) => ({
          url: `/threads`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['messages'],
      }),
      getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
        query: (queryArg) => ({ url: `/threads/${encodeURIComponent(String(queryArg.threadRef))}` }),
        providesTags: ['messages'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/threads/${encodeURIComponent(String(queryArg.threadRef))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['messages'],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: (queryArg) => ({
          url: `/threads/${encodeURIComponent(String(queryArg.threadRef))}/messages`,
          method: 'POST',
          body: queryArg.messageInput,
        }),
        invalidatesTags: ['messages'],
      }),
      markThreadRead: build.mutation<MarkThreadReadApiResponse, MarkThreadReadApiArg>({
        query: (queryArg) => ({
          url: `/threads/${encodeURIComponent(String(queryArg.threadRef))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['messages', 'notifications'],
      }),
      listStaffThreads: build.query<ListStaffThreadsApiResponse, ListStaffThreadsApiArg>({
        query: (queryArg) => ({
          url: `/staff/threads`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            is_unanswered: queryArg.isUnanswered,
          },
        }),
        providesTags: ['messages'],
      }),
      resolveThread: build.mutation<ResolveThreadApiResponse, ResolveThreadApiArg>({
        query: (queryArg) => ({
          url: `/staff/threads/${encodeURIComponent(String(queryArg.threadRef))}/resolve`,
          method: 'POST',
        }),
        invalidatesTags: ['messages'],
      }),
      listSavedSearches: build.query<ListSavedSearchesApiResponse, ListSavedSearchesApiArg>({
        query: () => ({ url: `/saved-searches` }),
        providesTags: ['alerts'],
      }),
      saveSearch: build.mutation<SaveSearchApiResponse, SaveSearchApiArg>({
        query: (queryArg) => ({ url: `/saved-searches`, method: 'POST', body: queryArg.savedSearchCreate }),
        invalidatesTags: ['alerts'],
      }),
      getSavedSearch: build.query<GetSavedSearchApiResponse, GetSavedSearchApiArg>({
        query: (queryArg) => ({ url: `/saved-searches/${encodeURIComponent(String(queryArg.savedSearchId))}` }),
        providesTags: ['alerts'],
      }),
      deleteSavedSearch: build.mutation<DeleteSavedSearchApiResponse, DeleteSavedSearchApiArg>({
        query: (queryArg) => ({
          url: `/saved-searches/${encodeURIComponent(String(queryArg.savedSearchId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['alerts'],
      }),
      setSavedSearchAlert: build.mutation<SetSavedSearchAlertApiResponse, SetSavedSearchAlertApiArg>({
        query: (queryArg) => ({
          url: `/saved-searches/${encodeURIComponent(String(queryArg.savedSearchId))}/alert`,
          method: 'PUT',
          body: queryArg.alertSetting,
        }),
        invalidatesTags: ['alerts'],
      }),
      getSavedVehicleAlerts: build.query<GetSavedVehicleAlertsApiResponse, GetSavedVehicleAlertsApiArg>({
        query: () => ({ url: `/saved-vehicle-alerts` }),
        providesTags: ['alerts'],
      }),
      setSavedVehicleAlert: build.mutation<SetSavedVehicleAlertApiResponse, SetSavedVehicleAlertApiArg>({
        query: (queryArg) => ({
          url: `/saved-vehicle-alerts/${encodeURIComponent(String(queryArg.kind))}`,
          method: 'PUT',
          body: queryArg.alertSetting,
        }),
        invalidatesTags: ['alerts'],
      }),
      listStaffContent: build.query<ListStaffContentApiResponse, ListStaffContentApiArg>({
        query: (queryArg) => ({
          url: `/staff/content`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search_query: queryArg.searchQuery,
            status: queryArg.status,
          },
        }),
        providesTags: ['content'],
      }),
      createContentItem: build.mutation<CreateContentItemApiResponse, CreateContentItemApiArg>({
        query: (queryArg) => ({ url: `/staff/content`, method: 'POST', body: queryArg.contentInput }),
        invalidatesTags: ['content'],
      }),
      getStaffContentItem: build.query<GetStaffContentItemApiResponse, GetStaffContentItemApiArg>({
        query: (queryArg) => ({ url: `/staff/content/${encodeURIComponent(String(queryArg.contentId))}` }),
        providesTags: ['content'],
      }),
      updateContentItem: build.mutation<UpdateContentItemApiResponse, UpdateContentItemApiArg>({
        query: (queryArg) => ({
          url: `/staff/content/${encodeURIComponent(String(queryArg.contentId))}`,
          method: 'PUT',
          body: queryArg.contentInput,
        }),
        invalidatesTags: ['content'],
      }),
      deleteContentItem: build.mutation<DeleteContentItemApiResponse, DeleteContentItemApiArg>({
        query: (queryArg) => ({
          url: `/staff/content/${encodeURIComponent(String(queryArg.contentId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['content'],
      }),
      applyContentAction: build.mutation<ApplyContentActionApiResponse, ApplyContentActionApiArg>({
        query: (queryArg) => ({
          url: `/staff/content/${encodeURIComponent(String(queryArg.contentId))}/${encodeURIComponent(String(queryArg.action))}`,
          method: 'POST',
        }),
        invalidatesTags: ['content'],
      }),
      listContent: build.query<ListContentApiResponse, ListContentApiArg>({
        query: (queryArg) => ({
          url: `/content`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            topic: queryArg.topic,
            format: queryArg.format,
          },
        }),
        providesTags: ['content'],
      }),
      getContentItem: build.query<GetContentItemApiResponse, GetContentItemApiArg>({
        query: (queryArg) => ({ url: `/content/${encodeURIComponent(String(queryArg.contentId))}` }),
        providesTags: ['content'],
      }),
      listStaffEvents: build.query<ListStaffEventsApiResponse, ListStaffEventsApiArg>({
        query: (queryArg) => ({
          url: `/staff/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search_query: queryArg.searchQuery,
            status: queryArg.status,
          },
        }),
        providesTags: ['events'],
      }),
      createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
        query: (queryArg) => ({ url: `/staff/events`, method: 'POST', body: queryArg.eventInput }),
        invalidatesTags: ['events'],
      }),
      getStaffEvent: build.query<GetStaffEventApiResponse, GetStaffEventApiArg>({
        query: (queryArg) => ({ url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}` }),
        providesTags: ['events'],
      }),
      updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
        query: (queryArg) => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}`,
          method: 'PUT',
          body: queryArg.eventInput,
        }),
        invalidatesTags: ['events'],
      }),
      deleteEvent: build.mutation<DeleteEventApiResponse, DeleteEventApiArg>({
        query: (queryArg) => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['events'],
      }),
      applyEventAction: build.mutation<ApplyEventActionApiResponse, ApplyEventActionApiArg>({
        query: (queryArg) => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}/${encodeURIComponent(String(queryArg.action))}`,
          method: 'POST',
        }),
        invalidatesTags: ['events'],
      }),
      listStaffPlaces: build.query<ListStaffPlacesApiResponse, ListStaffPlacesApiArg>({
        query: (queryArg) => ({
          url: `/staff/places`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search_query: queryArg.searchQuery,
            status: queryArg.status,
            category: queryArg.category,
          },
        }),
        providesTags: ['places'],
      }),
      createPlace: build.mutation<CreatePlaceApiResponse, CreatePlaceApiArg>({
        query: (queryArg) => ({ url: `/staff/places`, method: 'POST', body: queryArg.placeInput }),
        invalidatesTags: ['places'],
      }),
      parseGpx: build.mutation<ParseGpxApiResponse, ParseGpxApiArg>({
        query: (queryArg) => ({ url: `/staff/places/parse-gpx`, method: 'POST', body: queryArg.bodyParseGpx }),
        invalidatesTags: ['places'],
      }),
      getStaffPlace: build.query<GetStaffPlaceApiResponse, GetStaffPlaceApiArg>({
        query: (queryArg) => ({ url: `/staff/places/${encodeURIComponent(String(queryArg.placeId))}` }),
        providesTags: ['places'],
      }),
      updatePlace: build.mutation<UpdatePlaceApiResponse, UpdatePlaceApiArg>({
        query: (queryArg) => ({
          url: `/staff/places/${encodeURIComponent(String(queryArg.placeId))}`,
          method: 'PUT',
          body: queryArg.placeInput,
        }),
        invalidatesTags: ['places'],
      }),
      deletePlace: build.mutation<DeletePlaceApiResponse, DeletePlaceApiArg>({
        query: (queryArg) => ({
          url: `/staff/places/${encodeURIComponent(String(queryArg.placeId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['places'],
      }),
      applyPlaceAction: build.mutation<ApplyPlaceActionApiResponse, ApplyPlaceActionApiArg>({
        query: (queryArg) => ({
          url: `/staff/places/${encodeURIComponent(String(queryArg.placeId))}/${encodeURIComponent(String(queryArg.action))}`,
          method: 'POST',
        }),
        invalidatesTags: ['places'],
      }),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            lat: queryArg.lat,
            lng: queryArg.lng,
            radius_miles: queryArg.radiusMiles,
          },
        }),
        providesTags: ['events'],
      }),
      getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
        query: (queryArg) => ({ url: `/events/${encodeURIComponent(String(queryArg.eventId))}` }),
        providesTags: ['events'],
      }),
      downloadEventCalendar: build.query<DownloadEventCalendarApiResponse, DownloadEventCalendarApiArg>({
        query: (queryArg) => ({ url: `/events/${encodeURIComponent(String(queryArg.eventId))}/ics` }),
        providesTags: ['events'],
      }),
      listPlaces: build.query<ListPlacesApiResponse, ListPlacesApiArg>({
        query: (queryArg) => ({
          url: `/places`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            lat: queryArg.lat,
            lng: queryArg.lng,
            radius_miles: queryArg.radiusMiles,
            category: queryArg.category,
          },
        }),
        providesTags: ['places'],
      }),
      getPlace: build.query<GetPlaceApiResponse, GetPlaceApiArg>({
        query: (queryArg) => ({ url: `/places/${encodeURIComponent(String(queryArg.placeId))}` }),
        providesTags: ['places'],
      }),
      downloadRouteGpx: build.query<DownloadRouteGpxApiResponse, DownloadRouteGpxApiArg>({
        query: (queryArg) => ({ url: `/places/${encodeURIComponent(String(queryArg.placeId))}/gpx` }),
        providesTags: ['places'],
      }),
      mergeGuestPreferences: build.mutation<MergeGuestPreferencesApiResponse, MergeGuestPreferencesApiArg>({
        query: (queryArg) => ({ url: `/profile/guest-preferences`, method: 'POST', body: queryArg.guestPreferences }),
        invalidatesTags: ['profile'],
      }),
      getAccountDeletion: build.query<GetAccountDeletionApiResponse, GetAccountDeletionApiArg>({
        query: () => ({ url: `/account/deletion` }),
        providesTags: ['account_deletion', 'orders', 'offers'],
      }),
      requestAccountDeletion: build.mutation<RequestAccountDeletionApiResponse, RequestAccountDeletionApiArg>({
        query: () => ({ url: `/account/deletion`, method: 'POST' }),
        invalidatesTags: ['account_deletion', 'orders', 'offers', 'vehicles'],
      }),
      withdrawAccountDeletion: build.mutation<WithdrawAccountDeletionApiResponse, WithdrawAccountDeletionApiArg>({
        query: () => ({ url: `/account/deletion`, method: 'DELETE' }),
        invalidatesTags: ['account_deletion'],
      }),
      listWorkQueue: build.query<ListWorkQueueApiResponse, ListWorkQueueApiArg>({
        query: (queryArg) => ({
          url: `/staff/work-queue`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            category: queryArg.category,
          },
        }),
        providesTags: ['offers', 'orders', 'vehicles', 'finance_applications', 'messages'],
      }),
      searchRecords: build.query<SearchRecordsApiResponse, SearchRecordsApiArg>({
        query: (queryArg) => ({
          url: `/staff/search`,
          params: {
            search_query: queryArg.searchQuery,
          },
        }),
        providesTags: ['offers', 'orders', 'vehicles'],
      }),
      getOfferComparables: build.query<GetOfferComparablesApiResponse, GetOfferComparablesApiArg>({
        query: (queryArg) => ({ url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/comparables` }),
        providesTags: ['offers'],
      }),
      getOfferListing: build.query<GetOfferListingApiResponse, GetOfferListingApiArg>({
        query: (queryArg) => ({ url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/listing` }),
        providesTags: ['offers', 'vehicles'],
      }),
      createOfferListing: build.mutation<CreateOfferListingApiResponse, CreateOfferListingApiArg>({
        query: (queryArg) => ({
          url: `/staff/offers/${encodeURIComponent(String(queryArg.offerId))}/listing`,
          method: 'PUT',
        }),
        invalidatesTags: ['offers', 'vehicles'],
      }),
      previewInventoryImport: build.query<PreviewInventoryImportApiResponse, PreviewInventoryImportApiArg>({
        query: (queryArg) => ({
          url: `/staff/inventory-imports/preview`,
          method: 'POST',
          body: queryArg.bodyPreviewInventoryImport,
        }),
        providesTags: ['vehicles'],
      }),
      importInventory: build.mutation<ImportInventoryApiResponse, ImportInventoryApiArg>({
        query: (queryArg) => ({ url: `/staff/inventory-imports`, method: 'POST', body: queryArg.bodyImportInventory }),
        invalidatesTags: ['vehicles'],
      }),
      listLedger: build.query<ListLedgerApiResponse, ListLedgerApiArg>({
        query: (queryArg) => ({
          url: `/staff/ledger`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            period: queryArg.period,
          },
        }),
        providesTags: ['offers', 'orders'],
      }),
      getLedgerTotals: build.query<GetLedgerTotalsApiResponse, GetLedgerTotalsApiArg>({
        query: (queryArg) => ({
          url: `/staff/ledger/totals`,
          params: {
            period: queryArg.period,
          },
        }),
        providesTags: ['offers', 'orders'],
      }),
      exportLedger: build.query<ExportLedgerApiResponse, ExportLedgerApiArg>({
        query: (queryArg) => ({
          url: `/staff/ledger/export`,
          params: {
            period: queryArg.period,
          },
        }),
        providesTags: ['offers', 'orders'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Successful Response */ Health;
export type GetReadinessApiArg = void;
export type GetStorePolicyApiResponse = /** status 200 Successful Response */ StorePolicy;
export type GetStorePolicyApiArg = void;
export type ListVehiclesApiResponse = /** status 200 Successful Response */ VehiclePage;
export type ListVehiclesApiArg = {
  cursor?: string | null;
  limit?: number;
  searchQuery?: string;
  type?: VehicleType[];
  make?: string[];
  yearMin?: number | null;
  yearMax?: number | null;
  priceMinCents?: number | null;
  priceMaxCents?: number | null;
  mileageMax?: number | null;
  sort?: 'newest' | 'price_asc' | 'price_desc';
};
export type ListVehicleMakesApiResponse = /** status 200 Successful Response */ string[];
export type ListVehicleMakesApiArg = void;
export type GetVehicleApiResponse = /** status 200 Successful Response */ VehicleDetail;
export type GetVehicleApiArg = {
  vehicleId: string;
};
export type ListSavedVehiclesApiResponse = /** status 200 Successful Response */ PageVehicleSummary;
export type ListSavedVehiclesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListSavedVehicleIdsApiResponse = /** status 200 Successful Response */ string[];
export type ListSavedVehicleIdsApiArg = void;
export type SaveVehicleApiResponse = unknown;
export type SaveVehicleApiArg = {
  vehicleId: string;
};
export type UnsaveVehicleApiResponse = unknown;
export type UnsaveVehicleApiArg = {
  vehicleId: string;
};
export type ListInventoryApiResponse = /** status 200 Successful Response */ PageVehicleSummary;
export type ListInventoryApiArg = {
  cursor?: string | null;
  limit?: number;
  searchQuery?: string;
  status?: VehicleStatus | null;
};
export type CreateVehicleApiResponse = /** status 201 Successful Response */ InventoryVehicle;
export type CreateVehicleApiArg = {
  vehicleCreate: VehicleCreate;
};
export type GetInventoryVehicleApiResponse = /** status 200 Successful Response */ InventoryVehicle;
export type GetInventoryVehicleApiArg = {
  vehicleId: string;
};
export type UpdateVehicleApiResponse = /** status 200 Successful Response */ InventoryVehicle;
export type UpdateVehicleApiArg = {
  vehicleId: string;
  vehicleUpdate: VehicleUpdate;
};
export type ApplyVehicleActionApiResponse = /** status 200 Successful Response */ InventoryVehicle;
export type ApplyVehicleActionApiArg = {
  vehicleId: string;
  action: VehicleAction;
};
export type UploadMediaApiResponse = /** status 201 Successful Response */ UploadedMedia;
export type UploadMediaApiArg = {
  bodyUploadMedia: BodyUploadMedia;
};
export type DownloadMediaApiResponse = unknown;
export type DownloadMediaApiArg = {
  key: string;
  size?: Rendition;
};
export type RequestSignInCodeApiResponse = /** status 200 Successful Response */ CodeReceipt;
export type RequestSignInCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifySignInCodeApiResponse = /** status 200 Successful Response */ SignInResult;
export type VerifySignInCodeApiArg = {
  codeVerification: CodeVerification;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetProfileApiResponse = /** status 200 Successful Response */ ProfileDetail;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Successful Response */ ProfileDetail;
export type UpdateProfileApiArg = {
  profileChanges: ProfileChanges;
};
export type PreviewOrderApiResponse = /** status 200 Successful Response */ OrderPreview;
export type PreviewOrderApiArg = {
  orderPreviewRequest: OrderPreviewRequest;
};
export type GetOrderBillOfSaleApiResponse = /** status 200 Successful Response */ Blob;
export type GetOrderBillOfSaleApiArg = {
  orderId: string;
};
export type CreateOrderApiResponse = /** status 201 Successful Response */ OrderDetail;
export type CreateOrderApiArg = {
  'Idempotency-Key': string;
  orderCreate: OrderCreate;
};
export type ListOrdersApiResponse = /** status 200 Successful Response */ PageOrderSummary;
export type ListOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetOrderApiResponse = /** status 200 Successful Response */ OrderDetail;
export type GetOrderApiArg = {
  orderId: string;
};
export type PayDepositApiResponse = /** status 200 Successful Response */ OrderDetail;
export type PayDepositApiArg = {
  orderId: string;
  'Idempotency-Key': string;
  cardInput: CardInput;
};
export type CancelOrderApiResponse = /** status 200 Successful Response */ OrderDetail;
export type CancelOrderApiArg = {
  orderId: string;
};
export type ConfirmTitleApiResponse = /** status 200 Successful Response */ OrderDetail;
export type ConfirmTitleApiArg = {
  orderId: string;
};
export type RequestRefundApiResponse = /** status 200 Successful Response */ OrderDetail;
export type RequestRefundApiArg = {
  orderId: string;
  refundRequest: RefundRequest;
};
export type WithdrawRefundApiResponse = /** status 200 Successful Response */ OrderDetail;
export type WithdrawRefundApiArg = {
  orderId: string;
};
export type ListStaffOrdersApiResponse = /** status 200 Successful Response */ PageOrderSummary;
export type ListStaffOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Without it or `number`, the open orders are listed. */
  status?: OrderStatus | null;
  number?: number | null;
};
export type GetStaffOrderApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type GetStaffOrderApiArg = {
  orderId: string;
};
export type RecordOrderPaymentApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type RecordOrderPaymentApiArg = {
  orderId: string;
  'Idempotency-Key': string;
  orderPaymentRequest: OrderPaymentRequest;
};
export type ExtendOrderBalanceApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type ExtendOrderBalanceApiArg = {
  orderId: string;
  orderDateRequest: OrderDateRequest;
};
export type StartOrderPaperworkApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type StartOrderPaperworkApiArg = {
  orderId: string;
  staffOrderRequest: StaffOrderRequest;
};
export type ScheduleOrderDeliveryApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type ScheduleOrderDeliveryApiArg = {
  orderId: string;
  orderDateRequest: OrderDateRequest;
};
export type RecordOrderDeliveryApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type RecordOrderDeliveryApiArg = {
  orderId: string;
  orderDeliveryRequest: OrderDeliveryRequest;
};
export type FailTradeInspectionApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type FailTradeInspectionApiArg = {
  orderId: string;
  orderReasonRequest: OrderReasonRequest;
};
export type CancelOrderAsStaffApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type CancelOrderAsStaffApiArg = {
  orderId: string;
  orderReasonRequest: OrderReasonRequest;
};
export type RecordTitleSentApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type RecordTitleSentApiArg = {
  orderId: string;
  orderNoteRequest: OrderNoteRequest;
};
export type RecordTitleReceivedApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type RecordTitleReceivedApiArg = {
  orderId: string;
  staffOrderRequest: StaffOrderRequest;
};
export type CompleteOrderRefundApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type CompleteOrderRefundApiArg = {
  orderId: string;
  orderReadingRequest: OrderReadingRequest;
};
export type RejectOrderRefundApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type RejectOrderRefundApiArg = {
  orderId: string;
  orderReasonRequest: OrderReasonRequest;
};
export type RecordOrderRefundApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type RecordOrderRefundApiArg = {
  orderId: string;
  'Idempotency-Key': string;
  orderRefundRecordRequest: OrderRefundRecordRequest;
};
export type AttachOrderDocumentApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type AttachOrderDocumentApiArg = {
  orderId: string;
  orderDocumentRequest: OrderDocumentRequest;
};
export type RemoveOrderDocumentApiResponse = /** status 200 Successful Response */ StaffOrderDetail;
export type RemoveOrderDocumentApiArg = {
  orderId: string;
  key: string;
};
export type CreateFinanceApplicationApiResponse = /** status 201 Successful Response */ ApplicationDetail;
export type CreateFinanceApplicationApiArg = {
  financeApplicationCreate: FinanceApplicationCreateWrite;
};
export type SelectFinanceQuoteApiResponse = /** status 200 Successful Response */ OrderDetail;
export type SelectFinanceQuoteApiArg = {
  orderId: string;
  financeQuoteSelection: FinanceQuoteSelection;
};
export type ListLoansApiResponse = /** status 200 Successful Response */ PageLoanSummary;
export type ListLoansApiArg = {
  cursor?: string | null;
  limit?: number;
  stage?: LoanStage;
};
export type GetLoanApiResponse = /** status 200 Successful Response */ LoanDetail;
export type GetLoanApiArg = {
  quoteId: string;
};
export type ApproveLoanApiResponse = /** status 200 Successful Response */ LoanDetail;
export type ApproveLoanApiArg = {
  quoteId: string;
};
export type DeclineLoanApiResponse = /** status 200 Successful Response */ LoanDetail;
export type DeclineLoanApiArg = {
  quoteId: string;
  loanDecline: LoanDecline;
};
export type ListOffersApiResponse = /** status 200 Successful Response */ PageOfferSummary;
export type ListOffersApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Only the trade credits that checkout can apply now. */
  isUsableTrade?: boolean;
  /** Only this VIN's open request. */
  openVin?: string | null;
};
export type CreateOfferApiResponse = /** status 201 Successful Response */ OfferDetail;
export type CreateOfferApiArg = {
  offerCreate: OfferCreate;
};
export type GetOfferApiResponse = /** status 200 Successful Response */ OfferDetail;
export type GetOfferApiArg = {
  offerId: string;
};
export type AcceptOfferApiResponse = /** status 200 Successful Response */ OfferDetail;
export type AcceptOfferApiArg = {
  offerId: string;
  body: OfferAcceptance | null;
};
export type DeclineOfferApiResponse = /** status 200 Successful Response */ OfferDetail;
export type DeclineOfferApiArg = {
  offerId: string;
};
export type WithdrawOfferApiResponse = /** status 200 Successful Response */ OfferDetail;
export type WithdrawOfferApiArg = {
  offerId: string;
};
export type SetOfferBankAccountApiResponse = /** status 200 Successful Response */ OfferDetail;
export type SetOfferBankAccountApiArg = {
  offerId: string;
  bankAccountInput: BankAccountInput;
};
export type SetOfferPickupAddressApiResponse = /** status 200 Successful Response */ OfferDetail;
export type SetOfferPickupAddressApiArg = {
  offerId: string;
  address: Address;
};
export type SetOfferDocumentsApiResponse = /** status 200 Successful Response */ OfferDetail;
export type SetOfferDocumentsApiArg = {
  offerId: string;
  offerDocumentsInput: OfferDocumentsInput;
};
export type ListOfferQueueApiResponse = /** status 200 Successful Response */ PageOfferQueueItem;
export type ListOfferQueueApiArg = {
  cursor?: string | null;
  limit?: number;
  queue?: OfferQueue;
};
export type GetStaffOfferApiResponse = /** status 200 Successful Response */ StaffOfferDetail;
export type GetStaffOfferApiArg = {
  offerId: string;
};
export type PriceOfferApiResponse = /** status 200 Successful Response */ StaffOfferDetail;
export type PriceOfferApiArg = {
  offerId: string;
  offerPriceInput: OfferPriceInput;
};
export type RefuseOfferApiResponse = /** status 200 Successful Response */ StaffOfferDetail;
export type RefuseOfferApiArg = {
  offerId: string;
  offerNoteInput: OfferNoteInput;
};
export type RequestOfferDocumentsApiResponse = /** status 200 Successful Response */ StaffOfferDetail;
export type RequestOfferDocumentsApiArg = {
  offerId: string;
  offerNoteInput: OfferNoteInput;
};
export type RecordOfferShortfallApiResponse = /** status 200 Successful Response */ StaffOfferDetail;
export type RecordOfferShortfallApiArg = {
  offerId: string;
  'Idempotency-Key': string;
  shortfallInput: ShortfallInput;
};
export type StartOfferPickupApiResponse = /** status 200 Successful Response */ StaffOfferDetail;
export type StartOfferPickupApiArg = {
  offerId: string;
};
export type PassOfferInspectionApiResponse = /** status 200 Successful Response */ StaffOfferDetail;
export type PassOfferInspectionApiArg = {
  offerId: string;
};
export type ReviseOfferApiResponse = /** status 200 Successful Response */ StaffOfferDetail;
export type ReviseOfferApiArg = {
  offerId: string;
  offerRevisionInput: OfferRevisionInput;
};
export type RejectOfferApiResponse = /** status 200 Successful Response */ StaffOfferDetail;
export type RejectOfferApiArg = {
  offerId: string;
  offerNoteInput: OfferNoteInput;
};
export type RecordOfferPayoutApiResponse = /** status 200 Successful Response */ StaffOfferDetail;
export type RecordOfferPayoutApiArg = {
  offerId: string;
  payoutId: string;
  payoutRecordInput: PayoutRecordInput;
};
export type DownloadOfferBillOfSaleApiResponse = unknown;
export type DownloadOfferBillOfSaleApiArg = {
  offerId: string;
};
export type GetPricesAfterTradeApiResponse = /** status 200 Successful Response */ PricesAfterTrade;
export type GetPricesAfterTradeApiArg = {
  offerId: string;
  priceCents: number[];
};
export type GetLatestFinanceApplicationApiResponse = /** status 200 Successful Response */ LatestApplication;
export type GetLatestFinanceApplicationApiArg = void;
export type ListNotificationsApiResponse = /** status 200 Successful Response */ PageNotificationDetail;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadNotificationsApiResponse = /** status 200 Successful Response */ UnreadCount;
export type CountUnreadNotificationsApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type ListThreadsApiResponse = /** status 200 Successful Response */ PageThreadSummary;
export type ListThreadsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetThreadApiResponse = /** status 200 Successful Response */ ThreadDetail;
export type GetThreadApiArg = {
  threadRef: string;
};
export type ListMessagesApiResponse = /** status 200 Successful Response */ PageMessageDetail;
export type ListMessagesApiArg = {
  threadRef: string;
  cursor?: string | null;
  limit?: number;
};
export type SendMessageApiResponse = /** status 201 Successful Response */ MessageDetail;
export type SendMessageApiArg = {
  threadRef: string;
  messageInput: MessageInput;
};
export type MarkThreadReadApiResponse = unknown;
export type MarkThreadReadApiArg = {
  threadRef: string;
};
export type ListStaffThreadsApiResponse = /** status 200 Successful Response */ PageThreadSummary;
export type ListStaffThreadsApiArg = {
  cursor?: string | null;
  limit?: number;
  isUnanswered?: boolean;
};
export type ResolveThreadApiResponse = unknown;
export type ResolveThreadApiArg = {
  threadRef: string;
};
export type ListSavedSearchesApiResponse = /** status 200 Successful Response */ SavedSearchDetail[];
export type ListSavedSearchesApiArg = void;
export type SaveSearchApiResponse = /** status 200 Successful Response */ SavedSearchDetail;
export type SaveSearchApiArg = {
  savedSearchCreate: SavedSearchCreate;
};
export type GetSavedSearchApiResponse = /** status 200 Successful Response */ SavedSearchDetail;
export type GetSavedSearchApiArg = {
  savedSearchId: string;
};
export type DeleteSavedSearchApiResponse = unknown;
export type DeleteSavedSearchApiArg = {
  savedSearchId: string;
};
export type SetSavedSearchAlertApiResponse = unknown;
export type SetSavedSearchAlertApiArg = {
  savedSearchId: string;
  alertSetting: AlertSetting;
};
export type GetSavedVehicleAlertsApiResponse = /** status 200 Successful Response */ SavedVehicleAlertSettings;
export type GetSavedVehicleAlertsApiArg = void;
export type SetSavedVehicleAlertApiResponse = unknown;
export type SetSavedVehicleAlertApiArg = {
  kind: 'price_drop' | 'available_again';
  alertSetting: AlertSetting;
};
export type ListStaffContentApiResponse = /** status 200 Successful Response */ PageContentSummary;
export type ListStaffContentApiArg = {
  cursor?: string | null;
  limit?: number;
  searchQuery?: string;
  status?: PublicationStatus | null;
};
export type CreateContentItemApiResponse = /** status 201 Successful Response */ ContentDetail;
export type CreateContentItemApiArg = {
  contentInput: ContentInput;
};
export type GetStaffContentItemApiResponse = /** status 200 Successful Response */ ContentDetail;
export type GetStaffContentItemApiArg = {
  contentId: string;
};
export type UpdateContentItemApiResponse = /** status 200 Successful Response */ ContentDetail;
export type UpdateContentItemApiArg = {
  contentId: string;
  contentInput: ContentInput;
};
export type DeleteContentItemApiResponse = unknown;
export type DeleteContentItemApiArg = {
  contentId: string;
};
export type ApplyContentActionApiResponse = /** status 200 Successful Response */ ContentDetail;
export type ApplyContentActionApiArg = {
  contentId: string;
  action: PublicationAction;
};
export type ListContentApiResponse = /** status 200 Successful Response */ PageContentSummary;
export type ListContentApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Empty matches every topic. */
  topic?: Topic[];
  format?: ContentFormat | null;
};
export type GetContentItemApiResponse = /** status 200 Successful Response */ ContentDetail;
export type GetContentItemApiArg = {
  contentId: string;
};
export type ListStaffEventsApiResponse = /** status 200 Successful Response */ PageEventSummary;
export type ListStaffEventsApiArg = {
  cursor?: string | null;
  limit?: number;
  searchQuery?: string;
  status?: PublicationStatus | null;
};
export type CreateEventApiResponse = /** status 201 Successful Response */ EventDetail;
export type CreateEventApiArg = {
  eventInput: EventInput;
};
export type GetStaffEventApiResponse = /** status 200 Successful Response */ EventDetail;
export type GetStaffEventApiArg = {
  eventId: string;
};
export type UpdateEventApiResponse = /** status 200 Successful Response */ EventDetail;
export type UpdateEventApiArg = {
  eventId: string;
  eventInput: EventInput;
};
export type DeleteEventApiResponse = unknown;
export type DeleteEventApiArg = {
  eventId: string;
};
export type ApplyEventActionApiResponse = /** status 200 Successful Response */ EventDetail;
export type ApplyEventActionApiArg = {
  eventId: string;
  action: PublicationAction;
};
export type ListStaffPlacesApiResponse = /** status 200 Successful Response */ PagePlaceSummary;
export type ListStaffPlacesApiArg = {
  cursor?: string | null;
  limit?: number;
  searchQuery?: string;
  status?: PublicationStatus | null;
  category?: PlaceCategory | null;
};
export type CreatePlaceApiResponse = /** status 201 Successful Response */ PlaceDetail;
export type CreatePlaceApiArg = {
  placeInput: PlaceInput;
};
export type ParseGpxApiResponse = /** status 200 Successful Response */ ImportedRoute;
export type ParseGpxApiArg = {
  bodyParseGpx: BodyParseGpx;
};
export type GetStaffPlaceApiResponse = /** status 200 Successful Response */ PlaceDetail;
export type GetStaffPlaceApiArg = {
  placeId: string;
};
export type UpdatePlaceApiResponse = /** status 200 Successful Response */ PlaceDetail;
export type UpdatePlaceApiArg = {
  placeId: string;
  placeInput: PlaceInput;
};
export type DeletePlaceApiResponse = unknown;
export type DeletePlaceApiArg = {
  placeId: string;
};
export type ApplyPlaceActionApiResponse = /** status 200 Successful Response */ PlaceDetail;
export type ApplyPlaceActionApiArg = {
  placeId: string;
  action: PublicationAction;
};
export type ListEventsApiResponse = /** status 200 Successful Response */ PageEventSummary;
export type ListEventsApiArg = {
  cursor?: string | null;
  limit?: number;
  lat: number;
  lng: number;
  radiusMiles: number;
};
export type GetEventApiResponse = /** status 200 Successful Response */ EventDetail;
export type GetEventApiArg = {
  eventId: string;
};
export type DownloadEventCalendarApiResponse = unknown;
export type DownloadEventCalendarApiArg = {
  eventId: string;
};
export type ListPlacesApiResponse = /** status 200 Successful Response */ PageNearbyPlace;
export type ListPlacesApiArg = {
  cursor?: string | null;
  limit?: number;
  lat: number;
  lng: number;
  radiusMiles: number;
  category: PlaceCategory;
};
export type GetPlaceApiResponse = /** status 200 Successful Response */ PlaceDetail;
export type GetPlaceApiArg = {
  placeId: string;
};
export type DownloadRouteGpxApiResponse = unknown;
export type DownloadRouteGpxApiArg = {
  placeId: string;
};
export type MergeGuestPreferencesApiResponse = /** status 200 Successful Response */ ProfileDetail;
export type MergeGuestPreferencesApiArg = {
  guestPreferences: GuestPreferences;
};
export type GetAccountDeletionApiResponse = /** status 200 Successful Response */ AccountDeletionStatus;
export type GetAccountDeletionApiArg = void;
export type RequestAccountDeletionApiResponse = /** status 200 Successful Response */ AccountDeletionResult;
export type RequestAccountDeletionApiArg = void;
export type WithdrawAccountDeletionApiResponse = unknown;
export type WithdrawAccountDeletionApiArg = void;
export type ListWorkQueueApiResponse = /** status 200 Successful Response */ WorkQueuePage;
export type ListWorkQueueApiArg = {
  cursor?: string | null;
  limit?: number;
  category?: WorkCategory | null;
};
export type SearchRecordsApiResponse = /** status 200 Successful Response */ RecordSearchResults;
export type SearchRecordsApiArg = {
  searchQuery: string;
};
export type GetOfferComparablesApiResponse = /** status 200 Successful Response */ OfferComparables;
export type GetOfferComparablesApiArg = {
  offerId: string;
};
export type GetOfferListingApiResponse = /** status 200 Successful Response */ OfferListing;
export type GetOfferListingApiArg = {
  offerId: string;
};
export type CreateOfferListingApiResponse = /** status 200 Successful Response */ OfferListing;
export type CreateOfferListingApiArg = {
  offerId: string;
};
export type PreviewInventoryImportApiResponse = /** status 200 Successful Response */ ImportReport;
export type PreviewInventoryImportApiArg = {
  bodyPreviewInventoryImport: BodyPreviewInventoryImport;
};
export type ImportInventoryApiResponse = /** status 200 Successful Response */ ImportCounts;
export type ImportInventoryApiArg = {
  bodyImportInventory: BodyImportInventory;
};
export type ListLedgerApiResponse = /** status 200 Successful Response */ PageLedgerReportLine;
export type ListLedgerApiArg = {
  cursor?: string | null;
  limit?: number;
  period?: LedgerPeriod;
};
export type GetLedgerTotalsApiResponse = /** status 200 Successful Response */ LedgerTotals;
export type GetLedgerTotalsApiArg = {
  period?: LedgerPeriod;
};
export type ExportLedgerApiResponse = unknown;
export type ExportLedgerApiArg = {
  period?: LedgerPeriod;
};
export type Health = {
  status: 'ok';
};
export type ErrorBody = {
  code: string;
  message: string;
  details: {
    [key: string]: unknown;
  };
};
export type StorePolicy = {
  deposit_cents: number;
  reservation_minutes: number;
  guarantee_days: number;
  guarantee_miles: number;
  guarantee_engine_hours: number;
  offer_validity_days: number;
  trade_credit_validity_days: number;
  payout_cutoff: string;
  /** The operator's time zone at the next payout cutoff, such as CST. */
  time_zone_abbreviation: string;
};
export type VehicleType = 'motorcycle' | 'atv' | 'utv' | 'snowmobile' | 'watercraft' | 'other';
export type VehicleStatus = 'draft' | 'listed' | 'reserved' | 'sold' | 'archived';
export type VehicleSummary = {
  id: string;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage: number | null;
  engine_hours: number | null;
  condition: number;
  price_cents: number;
  photo_keys: string[];
  status: VehicleStatus;
  listed_at: string | null;
  /** The price at `listed_at`. A lower `price_cents` is a price drop. */
  listed_price_cents: number | null;
};
export type VehiclePage = {
  items: VehicleSummary[];
  next_cursor: string | null;
  /** Set on the first page only, and capped at 1,000. */
  total_count: number | null;
  /** The text searched in place of a misspelt search_query. */
  corrected_query: string | null;
};
export type VinFormat = 'standard' | 'older' | 'off_road_or_imported';
export type TitleStatus = 'clean' | 'rebuilt' | 'salvage' | 'bill_of_sale';
export type Flaw = {
  description: string;
  photo_key: string;
};
export type AreaInspection = {
  /** False when the vehicle lacks the area, as a watercraft lacks tires. */
  is_applicable: boolean;
  note: string;
  flaws: Flaw[];
};
export type ConditionReport = {
  tires: AreaInspection;
  brakes: AreaInspection;
  controls: AreaInspection;
  lights: AreaInspection;
  fluids: AreaInspection;
  chassis: AreaInspection;
};
export type VehicleDetail = {
  id: string;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage: number | null;
  engine_hours: number | null;
  condition: number;
  price_cents: number;
  photo_keys: string[];
  status: VehicleStatus;
  listed_at: string | null;
  /** The price at `listed_at`. A lower `price_cents` is a price drop. */
  listed_price_cents: number | null;
  vin: string;
  vin_format: VinFormat;
  description: string;
  title_status: TitleStatus | null;
  condition_report: ConditionReport | null;
};
export type PageVehicleSummary = {
  items: VehicleSummary[];
  next_cursor: string | null;
};
export type VehicleAction = 'list' | 'unlist' | 'archive';
export type InventoryVehicle = {
  id: string;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage: number | null;
  engine_hours: number | null;
  condition: number;
  price_cents: number;
  photo_keys: string[];
  status: VehicleStatus;
  listed_at: string | null;
  /** The price at `listed_at`. A lower `price_cents` is a price drop. */
  listed_price_cents: number | null;
  vin: string;
  vin_format: VinFormat;
  description: string;
  title_status: TitleStatus | null;
  condition_report: ConditionReport | null;
  allowed_actions: VehicleAction[];
  has_active_order: boolean;
};
export type VehicleCreate = {
  vin: string;
  vin_format?: VinFormat;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage?: number | null;
  engine_hours?: number | null;
  condition: number;
  price_cents: number;
  description?: string;
  photo_keys?: string[];
  title_status?: TitleStatus | null;
  condition_report?: ConditionReport | null;
  status?: 'draft' | 'listed';
};
export type VehicleUpdate = {
  vin: string;
  vin_format?: VinFormat;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage?: number | null;
  engine_hours?: number | null;
  condition: number;
  price_cents: number;
  description?: string;
  photo_keys?: string[];
  title_status?: TitleStatus | null;
  condition_report?: ConditionReport | null;
};
export type ContentType = 'image/jpeg' | 'application/pdf';
export type UploadedMedia = {
  key: string;
  content_type: ContentType;
};
export type MediaPurpose = 'vehicle_photo' | 'content_image' | 'place_image' | 'offer_photo' | 'document';
export type BodyUploadMedia = {
  file: Blob;
  purpose: MediaPurpose;
};
export type Rendition = 'small' | 'full';
export type CodeReceipt = {
  resend_delay_seconds: number;
};
export type CodeRequest = {
  email: string;
};
export type Role = 'user' | 'staff';
export type Topic = 'diy' | 'touring' | 'sport' | 'cruisers' | 'off_road' | 'gear' | 'safety' | 'new_riders';
export type ProfileDetail = {
  id: string;
  email: string;
  name: string;
  role: Role;
  topics: Topic[];
  home_zip: string | null;
};
export type SignInResult = {
  token: string;
  profile: ProfileDetail;
};
export type CodeVerification = {
  email: string;
  code: string;
};
export type ProfileChanges = {
  name?: string;
  topics?: Topic[];
  home_zip?: string | null;
};
export type OrderVehicle = {
  id: string;
  vin: string;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage: number | null;
  engine_hours: number | null;
  photo_keys: string[];
};
export type TradeIn = {
  id: string;
  vin: string;
  year: number;
  make: string;
  model: string;
  photo_keys: string[];
  offer_cents: number;
  lien_payoff_cents: number;
  has_paperwork: boolean;
};
export type OrderPrice = {
  price_cents: number;
  trade_credit_cents: number;
  negative_equity_cents: number;
  excess_payout_cents: number;
  fees_cents: number;
  delivery_cents: number;
  due_cents: number;
};
export type OrderPreview = {
  vehicle: OrderVehicle;
  trade: TradeIn | null;
  price: OrderPrice;
  deposit_cents: number;
  /** The amount due after the deposit. */
  balance_cents: number;
};
export type OrderPreviewRequest = {
  vehicle_id: string;
  trade_offer_id?: string | null;
};
export type OrderStatus =
  'pending_payment' | 'paid' | 'paperwork' | 'scheduled' | 'delivered' | 'refund_requested' | 'refunded' | 'cancelled';
export type OrderPaymentState =
  'unpaid' | 'deposit_paid' | 'financing_selected' | 'paid_in_full' | 'refund_due' | 'closed';
export type Address = {
  name: string;
  phone: string;
  street: string;
  city: string;
  state:
    | 'AK'
    | 'AL'
    | 'AR'
    | 'AZ'
    | 'CA'
    | 'CO'
    | 'CT'
    | 'DC'
    | 'DE'
    | 'FL'
    | 'GA'
    | 'HI'
    | 'IA'
    | 'ID'
    | 'IL'
    | 'IN'
    | 'KS'
    | 'KY'
    | 'LA'
    | 'MA'
    | 'MD'
    | 'ME'
    | 'MI'
    | 'MN'
    | 'MO'
    | 'MS'
    | 'MT'
    | 'NC'
    | 'ND'
    | 'NE'
    | 'NH'
    | 'NJ'
    | 'NM'
    | 'NV'
    | 'NY'
    | 'OH'
    | 'OK'
    | 'OR'
    | 'PA'
    | 'RI'
    | 'SC'
    | 'SD'
    | 'TN'
    | 'TX'
    | 'UT'
    | 'VA'
    | 'VT'
    | 'WA'
    | 'WI'
    | 'WV'
    | 'WY';
  zip: string;
};
export type QuoteStatus = 'offered' | 'selected' | 'approved' | 'declined';
export type QuoteTerms = {
  id: string;
  status: QuoteStatus;
  lender_label: string;
  amount_financed_cents: number;
  apr_bp: number;
  term_months: number;
  monthly_cents: number;
  finance_charge_cents: number;
  total_of_payments_cents: number;
  expires_at: string;
  decline_reasons: string[];
};
export type PaymentKind =
  | 'card_deposit'
  | 'bank_transfer'
  | 'lender_funding'
  | 'shortfall'
  | 'card_refund'
  | 'transfer_refund'
  | 'lender_refund'
  | 'shortfall_refund'
  | 'payout'
  | 'lien_payoff';
export type LedgerLine = {
  id: string;
  kind: PaymentKind;
  amount_cents: number;
  created_at: string;
};
export type OrderEventKind =
  | 'placed'
  | 'deposit_paid'
  | 'covered_by_trade'
  | 'financing_selected'
  | 'financing_approved'
  | 'financing_declined'
  | 'payment_received'
  | 'late_payment_received'
  | 'balance_overdue'
  | 'balance_extended'
  | 'paperwork_started'
  | 'document_attached'
  | 'document_removed'
  | 'delivery_scheduled'
  | 'delivered'
  | 'title_sent'
  | 'title_received'
  | 'expired'
  | 'cancelled'
  | 'trade_failed_inspection'
  | 'refund_requested'
  | 'refund_withdrawn'
  | 'refund_rejected'
  | 'shortfall_received'
  | 'refunded'
  | 'refund_sent';
export type OrderActor = 'buyer' | 'staff' | 'lender' | 'system';
export type OrderEventLine = {
  id: string;
  created_at: string;
  kind: OrderEventKind;
  actor: OrderActor;
  actor_id: string | null;
  amount_cents: number | null;
  note: string;
};
export type OrderStepKind =
  | 'pay_deposit'
  | 'confirm_payment'
  | 'decide_loan'
  | 'fund_loan'
  | 'send_balance'
  | 'send_trade_paperwork'
  | 'start_paperwork'
  | 'schedule_delivery'
  | 'deliver'
  | 'send_title'
  | 'confirm_title'
  | 'pay_shortfall'
  | 'review_refund'
  | 'send_refund';
export type OrderNextStep = {
  kind: OrderStepKind;
  actor: OrderActor;
  due_at: string | null;
};
export type OrderAction =
  'pay_deposit' | 'select_financing' | 'cancel' | 'confirm_title' | 'request_refund' | 'withdraw_refund';
export type OrderDocument = {
  key: string;
  title: string;
  content_type: ContentType;
};
export type ReadingUnit = 'miles' | 'engine_hours';
export type OrderGuarantee = {
  ends_at: string;
  delivery_reading: number;
  max_reading: number;
};
export type RefundFigures = {
  card_refund_cents: number;
  transfer_refund_cents: number;
  lender_refund_cents: number;
  trade_payout_cents: number;
  negative_equity_cents: number;
  /** The negative equity that the buyer has yet to pay. */
  shortfall_cents: number;
};
export type OutstandingRefund = {
  kind: PaymentKind;
  amount_cents: number;
  is_sent_by_staff: boolean;
};
export type OrderDetail = {
  price_cents: number;
  trade_credit_cents: number;
  negative_equity_cents: number;
  excess_payout_cents: number;
  fees_cents: number;
  delivery_cents: number;
  due_cents: number;
  id: string;
  number: string;
  created_at: string;
  status: OrderStatus;
  payment_state: OrderPaymentState;
  vehicle: OrderVehicle;
  buyer_name: string | null;
  payment_due_at: string;
  balance_due_at: string | null;
  delivery_date: string | null;
  version: number;
  buyer_id: string;
  vehicle_id: string;
  trade_offer_id: string | null;
  finance_quote_id: string | null;
  address: Address | null;
  trade: TradeIn | null;
  finance_quote: QuoteTerms | null;
  deposit_cents: number;
  balance_cents: number;
  was_deposit_declined: boolean;
  transfer_instructions: string | null;
  payments: LedgerLine[];
  events: OrderEventLine[];
  next_step: OrderNextStep | null;
  allowed_actions: OrderAction[];
  has_bill_of_sale: boolean;
  documents: OrderDocument[];
  delivered_at: string | null;
  reading_unit: ReadingUnit;
  refund_reading: number | null;
  guarantee_days: number;
  guarantee: OrderGuarantee | null;
  /** What a cancellation returns before delivery, or a refund after it. */
  refund: RefundFigures;
  outstanding_refunds: OutstandingRefund[];
};
export type OrderCreate = {
  vehicle_id: string;
  trade_offer_id?: string | null;
  finance_quote_id?: string | null;
  expected_due_cents: number;
  address: Address;
};
export type OrderSummary = {
  price_cents: number;
  trade_credit_cents: number;
  negative_equity_cents: number;
  excess_payout_cents: number;
  fees_cents: number;
  delivery_cents: number;
  due_cents: number;
  id: string;
  number: string;
  created_at: string;
  status: OrderStatus;
  payment_state: OrderPaymentState;
  vehicle: OrderVehicle;
  buyer_name: string | null;
  payment_due_at: string;
  balance_due_at: string | null;
  delivery_date: string | null;
};
export type PageOrderSummary = {
  items: OrderSummary[];
  next_cursor: string | null;
};
export type CardInput = {
  number: string;
  expiry_month: number;
  expiry_year: number;
  security_code: string;
};
export type RefundRequest = {
  reading: number;
  note?: string;
};
export type StaffOrderAction =
  | 'record_transfer'
  | 'record_funding'
  | 'record_shortfall'
  | 'start_paperwork'
  | 'schedule_delivery'
  | 'record_delivery'
  | 'record_title_sent'
  | 'record_title_received'
  | 'complete_refund'
  | 'record_refund'
  | 'extend_balance'
  | 'edit_documents'
  | 'reject_refund'
  | 'fail_trade_inspection'
  | 'cancel';
export type StaffOrderDetail = {
  price_cents: number;
  trade_credit_cents: number;
  negative_equity_cents: number;
  excess_payout_cents: number;
  fees_cents: number;
  delivery_cents: number;
  due_cents: number;
  id: string;
  number: string;
  created_at: string;
  status: OrderStatus;
  payment_state: OrderPaymentState;
  vehicle: OrderVehicle;
  buyer_name: string | null;
  payment_due_at: string;
  balance_due_at: string | null;
  delivery_date: string | null;
  version: number;
  buyer_id: string;
  vehicle_id: string;
  trade_offer_id: string | null;
  finance_quote_id: string | null;
  address: Address | null;
  trade: TradeIn | null;
  finance_quote: QuoteTerms | null;
  deposit_cents: number;
  balance_cents: number;
  was_deposit_declined: boolean;
  transfer_instructions: string | null;
  payments: LedgerLine[];
  events: OrderEventLine[];
  next_step: OrderNextStep | null;
  allowed_actions: OrderAction[];
  has_bill_of_sale: boolean;
  documents: OrderDocument[];
  delivered_at: string | null;
  reading_unit: ReadingUnit;
  refund_reading: number | null;
  guarantee_days: number;
  guarantee: OrderGuarantee | null;
  /** What a cancellation returns before delivery, or a refund after it. */
  refund: RefundFigures;
  outstanding_refunds: OutstandingRefund[];
  staff_actions: StaffOrderAction[];
  /** The buyer and the actor of each event. */
  emails_by_user_id: {
    [key: string]: string;
  };
};
export type OrderPaymentRequest = {
  /** Refuse the action if `version` has changed. */
  expected_version?: number | null;
  kind: 'bank_transfer' | 'lender_funding' | 'shortfall';
  amount_cents: number;
};
export type OrderDateRequest = {
  /** Refuse the action if `version` has changed. */
  expected_version?: number | null;
  date: string;
};
export type StaffOrderRequest = {
  /** Refuse the action if `version` has changed. */
  expected_version?: number | null;
};
export type OrderDeliveryRequest = {
  /** Refuse the action if `version` has changed. */
  expected_version?: number | null;
  reading: number;
  /** The trade-in passed inspection and was collected. */
  is_trade_collected?: boolean;
};
export type OrderReasonRequest = {
  /** Refuse the action if `version` has changed. */
  expected_version?: number | null;
  note: string;
};
export type OrderNoteRequest = {
  /** Refuse the action if `version` has changed. */
  expected_version?: number | null;
  note?: string;
};
export type OrderReadingRequest = {
  /** Refuse the action if `version` has changed. */
  expected_version?: number | null;
  reading: number;
};
export type OrderRefundRecordRequest = {
  /** Refuse the action if `version` has changed. */
  expected_version?: number | null;
  kind: PaymentKind;
};
export type OrderDocumentRequest = {
  /** Refuse the action if `version` has changed. */
  expected_version?: number | null;
  key: string;
  title: string;
};
export type ApplicationStatus = 'submitted' | 'quoted' | 'selected' | 'approved' | 'declined';
export type ComparedQuote = {
  id: string;
  status: QuoteStatus;
  lender_label: string;
  amount_financed_cents: number;
  apr_bp: number;
  term_months: number;
  monthly_cents: number;
  finance_charge_cents: number;
  total_of_payments_cents: number;
  expires_at: string;
  decline_reasons: string[];
  is_selectable: boolean;
  has_lowest_cost: boolean;
  has_lowest_payment: boolean;
};
export type ApplicationDetail = {
  id: string;
  created_at: string;
  status: ApplicationStatus;
  order_id: string | null;
  amount_cents: number;
  quotes: ComparedQuote[];
};
export type Employment = 'employed' | 'self_employed' | 'military' | 'retired' | 'student' | 'other';
export type FinanceApplicationCreate = {
  legal_name: string;
  date_of_birth: string;
  address: Address;
  employment: Employment;
  /** Annual income before tax. */
  income_cents: number;
  /** Monthly rent or mortgage payment. */
  housing_cents: number;
  /** The consent text that the applicant accepted. */
  consent_version: 'credit-check-1';
  /** The vehicle of a purchase that is not yet an order. */
  vehicle_id?: string | null;
  trade_offer_id?: string | null;
  /** An unpaid order, in place of a vehicle and a trade-in. */
  order_id?: string | null;
};
export type FinanceApplicationCreateWrite = {
  legal_name: string;
  date_of_birth: string;
  address: Address;
  ssn: string;
  employment: Employment;
  /** Annual income before tax. */
  income_cents: number;
  /** Monthly rent or mortgage payment. */
  housing_cents: number;
  /** The consent text that the applicant accepted. */
  consent_version: 'credit-check-1';
  /** The vehicle of a purchase that is not yet an order. */
  vehicle_id?: string | null;
  trade_offer_id?: string | null;
  /** An unpaid order, in place of a vehicle and a trade-in. */
  order_id?: string | null;
};
export type FinanceQuoteSelection = {
  finance_quote_id: string;
};
export type LoanStage = 'awaiting_decision' | 'awaiting_funding' | 'funded' | 'declined' | 'cancelled';
export type LoanSummary = {
  /** The id of the quote. */
  id: string;
  quote: QuoteTerms;
  stage: LoanStage;
  selected_at: string;
  legal_name: string | null;
  order_id: string;
  order_number: string;
  vehicle: OrderVehicle;
};
export type PageLoanSummary = {
  items: LoanSummary[];
  next_cursor: string | null;
};
export type LoanApplicant = {
  date_of_birth: string | null;
  address: Address | null;
  employment: Employment;
  income_cents: number;
  housing_cents: number;
  consent_version: string;
  consented_at: string;
};
export type LoanDetail = {
  /** The id of the quote. */
  id: string;
  quote: QuoteTerms;
  stage: LoanStage;
  selected_at: string;
  legal_name: string | null;
  order_id: string;
  order_number: string;
  vehicle: OrderVehicle;
  applicant: LoanApplicant;
  decided_at: string | null;
  balance_cents: number;
  can_record_funding: boolean;
};
export type LoanDecline = {
  reasons: string[];
};
export type OfferKind = 'sell' | 'trade';
export type OfferStatus =
  'submitted' | 'offered' | 'accepted' | 'declined' | 'expired' | 'inspecting' | 'paid' | 'applied' | 'cancelled';
export type OfferProceeds = {
  offer_cents: number;
  lien_payoff_cents: number;
  seller_payout_cents: number;
  shortfall_cents: number;
};
export type OfferCancellationReason = 'no_offer' | 'withdrawn' | 'rejected';
export type OfferSummary = {
  id: string;
  created_at: string;
  kind: OfferKind;
  status: OfferStatus;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage: number | null;
  engine_hours: number | null;
  photo_keys: string[];
  offer_cents: number | null;
  proceeds: OfferProceeds | null;
  /** When the offer or the trade credit expires, while it is valid. */
  deadline: string | null;
  is_revised: boolean;
  cancellation_reason: OfferCancellationReason | null;
  collected_at: string | null;
};
export type PageOfferSummary = {
  items: OfferSummary[];
  next_cursor: string | null;
};
export type DamageType =
  'scratches' | 'dents_or_cracks' | 'rust' | 'worn_tires' | 'torn_seat' | 'leaks' | 'engine' | 'electrical' | 'crash';
export type DeductionDetail = {
  damage_type: DamageType | null;
  description: string;
  amount_cents: number;
  photo_keys: string[];
};
export type OfferRequirement = 'bank_account' | 'pickup_address' | 'documents' | 'shortfall';
export type PayoutKind = 'sale_proceeds' | 'trade_excess' | 'trade_credit' | 'lien_payoff' | 'shortfall_refund';
export type PayoutStatus = 'scheduled' | 'confirming' | 'sent' | 'failed';
export type PayoutDetail = {
  id: string;
  kind: PayoutKind;
  status: PayoutStatus;
  amount_cents: number;
  send_on: string;
};
export type SellerOfferAction =
  'accept' | 'decline' | 'withdraw' | 'set_bank_account' | 'set_pickup_address' | 'set_documents' | 'get_bill_of_sale';
export type OfferDetail = {
  id: string;
  created_at: string;
  kind: OfferKind;
  status: OfferStatus;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage: number | null;
  engine_hours: number | null;
  photo_keys: string[];
  offer_cents: number | null;
  proceeds: OfferProceeds | null;
  /** When the offer or the trade credit expires, while it is valid. */
  deadline: string | null;
  is_revised: boolean;
  cancellation_reason: OfferCancellationReason | null;
  collected_at: string | null;
  vin: string;
  vin_format: VinFormat;
  condition: number;
  zip: string;
  known_damage: DamageType[];
  damage_notes: string;
  has_lien: boolean;
  lienholder_name: string | null;
  lien_payoff_cents: number;
  offer_expires_at: string | null;
  deductions: DeductionDetail[];
  cancellation_note: string;
  payout_account_last_four: string | null;
  pickup_address: Address | null;
  doc_keys: string[];
  identity_doc_keys: string[];
  /** The document keys that are PDFs. The others are images. */
  pdf_keys: string[];
  missing_requirements: OfferRequirement[];
  shortfall_due_cents: number;
  payouts: PayoutDetail[];
  /** The day that a payout confirmed now would be sent. */
  next_payout_date: string;
  allowed_actions: SellerOfferAction[];
  /** Set outside business hours. */
  staff_open_at: string | null;
  /** Set while a lien shortfall is due. */
  transfer_instructions: string | null;
};
export type OfferCreate = {
  vin: string;
  vin_format?: VinFormat;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage?: number | null;
  engine_hours?: number | null;
  condition: number;
  kind: OfferKind;
  zip: string;
  known_damage?: DamageType[];
  damage_notes?: string;
  has_lien?: boolean;
  lienholder_name?: string | null;
  lien_payoff_cents?: number;
  photo_keys: string[];
};
export type OfferAcceptance = {
  expected_offer_cents: number;
};
export type BankAccountInput = {
  account_holder: string;
  routing_number: string;
  account_number: string;
};
export type OfferDocumentsInput = {
  /** The title, or the payoff letter. */
  doc_keys: string[];
  identity_doc_keys: string[];
};
export type OfferQueueItem = {
  id: string;
  created_at: string;
  kind: OfferKind;
  status: OfferStatus;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage: number | null;
  engine_hours: number | null;
  photo_keys: string[];
  offer_cents: number | null;
  proceeds: OfferProceeds | null;
  /** When the offer or the trade credit expires, while it is valid. */
  deadline: string | null;
  is_revised: boolean;
  cancellation_reason: OfferCancellationReason | null;
  collected_at: string | null;
  vin_format: VinFormat;
  response_due_at: string;
};
export type PageOfferQueueItem = {
  items: OfferQueueItem[];
  next_cursor: string | null;
};
export type OfferQueue = 'pricing' | 'pickup' | 'payouts' | 'all';
export type StaffOfferAction =
  | 'price'
  | 'refuse'
  | 'request_documents'
  | 'record_shortfall'
  | 'start_pickup'
  | 'pass_inspection'
  | 'revise'
  | 'reject';
export type OfferHistoryEntry = {
  created_at: string;
  status: OfferStatus;
  offer_cents: number | null;
  actor_email: string | null;
};
export type StaffOfferDetail = {
  id: string;
  created_at: string;
  kind: OfferKind;
  status: OfferStatus;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage: number | null;
  engine_hours: number | null;
  photo_keys: string[];
  offer_cents: number | null;
  proceeds: OfferProceeds | null;
  /** When the offer or the trade credit expires, while it is valid. */
  deadline: string | null;
  is_revised: boolean;
  cancellation_reason: OfferCancellationReason | null;
  collected_at: string | null;
  vin: string;
  vin_format: VinFormat;
  condition: number;
  zip: string;
  known_damage: DamageType[];
  damage_notes: string;
  has_lien: boolean;
  lienholder_name: string | null;
  lien_payoff_cents: number;
  offer_expires_at: string | null;
  deductions: DeductionDetail[];
  cancellation_note: string;
  payout_account_last_four: string | null;
  pickup_address: Address | null;
  doc_keys: string[];
  identity_doc_keys: string[];
  /** The document keys that are PDFs. The others are images. */
  pdf_keys: string[];
  missing_requirements: OfferRequirement[];
  shortfall_due_cents: number;
  payouts: PayoutDetail[];
  /** The day that a payout confirmed now would be sent. */
  next_payout_date: string;
  allowed_actions: StaffOfferAction[];
  /** The payouts that staff have yet to send and record. */
  recordable_payout_ids: string[];
  has_bill_of_sale: boolean;
  response_due_at: string;
  seller_name: string;
  seller_email: string;
  history: OfferHistoryEntry[];
};
export type OfferPriceInput = {
  offer_cents: number;
  /** Replaces the seller's figure. */
  lien_payoff_cents?: number | null;
  offer_expires_at?: string | null;
};
export type OfferNoteInput = {
  note: string;
};
export type ShortfallInput = {
  amount_cents: number;
};
export type DeductionInput = {
  /** Null for a difference that is not damage, such as mileage. */
  damage_type: DamageType | null;
  description: string;
  amount_cents: number;
  photo_keys: string[];
};
export type OfferRevisionInput = {
  deductions: DeductionInput[];
};
export type PayoutRecordInput = {
  reference: string;
};
export type PricesAfterTrade = {
  trade: TradeIn;
  prices: OrderPrice[];
};
export type LatestApplication = {
  application: ApplicationDetail | null;
};
export type TargetType = 'order' | 'offer' | 'thread' | 'vehicle' | 'saved_search' | 'saved_vehicles';
export type NotificationDetail = {
  id: string;
  title: string;
  body: string;
  target_type: TargetType | null;
  target_id: string | null;
  created_at: string;
  read_at: string | null;
};
export type PageNotificationDetail = {
  items: NotificationDetail[];
  next_cursor: string | null;
};
export type UnreadCount = {
  unread_count: number;
};
export type SubjectType = 'order' | 'offer';
export type Party = 'customer' | 'staff';
export type MessageDetail = {
  id: string;
  sender_party: Party;
  body: string | null;
  created_at: string;
};
export type ThreadSummary = {
  /** The id of the order or offer. */
  id: string;
  subject_type: SubjectType;
  subject_title: string;
  photo_key: string | null;
  /** The customer's name or else email; null for a deleted account. */
  customer_label: string | null;
  viewer_party: Party;
  unread_count: number;
  awaiting_reply_since: string | null;
  last_message: MessageDetail;
};
export type PageThreadSummary = {
  items: ThreadSummary[];
  next_cursor: string | null;
};
export type ThreadDetail = {
  /** The id of the order or offer. */
  id: string;
  subject_type: SubjectType;
  subject_title: string;
  photo_key: string | null;
  /** The customer's name or else email; null for a deleted account. */
  customer_label: string | null;
  viewer_party: Party;
  unread_count: number;
  awaiting_reply_since: string | null;
};
export type PageMessageDetail = {
  items: MessageDetail[];
  next_cursor: string | null;
};
export type MessageInput = {
  /** Chosen by the client, so that a retry does not post the message twice. */
  id: string;
  body: string;
};
export type SavedSearchDetail = {
  id: string;
  title: string;
  search_query: string;
  type: VehicleType[];
  make: string[];
  year_min: number | null;
  year_max: number | null;
  price_min_cents: number | null;
  price_max_cents: number | null;
  mileage_max: number | null;
  is_alert_enabled: boolean;
};
export type SavedSearchCreate = {
  search_query?: string;
  type?: VehicleType[];
  make?: string[];
  year_min?: number | null;
  year_max?: number | null;
  price_min_cents?: number | null;
  price_max_cents?: number | null;
  mileage_max?: number | null;
};
export type AlertSetting = {
  is_enabled: boolean;
};
export type SavedVehicleAlertSettings = {
  price_drop: boolean;
  available_again: boolean;
};
export type ContentFormat = 'article' | 'video' | 'infographic' | 'quiz' | 'slideshow' | 'diy';
export type ContentSummary = {
  id: string;
  format: ContentFormat;
  title: string;
  summary: string;
  topics: Topic[];
  cover_key: string | null;
  /** The number of slides, questions or steps. */
  part_count: number | null;
  /** Set for articles. */
  reading_minutes: number | null;
  /** Null for a draft. */
  published_at: string | null;
};
export type PageContentSummary = {
  items: ContentSummary[];
  next_cursor: string | null;
};
export type PublicationStatus = 'draft' | 'published';
export type HeadingBlock = {
  kind: 'heading';
  text: string;
};
export type ImageBlock = {
  kind: 'image';
  image_key: string;
  caption: string;
};
export type LinkBlock = {
  kind: 'link';
  label: string;
  url: string;
};
export type ListBlock = {
  kind: 'list';
  is_numbered: boolean;
  items: string[];
};
export type ParagraphBlock = {
  kind: 'paragraph';
  text: string;
};
export type TipBlock = {
  kind: 'tip';
  text: string;
};
export type ArticleBody = {
  format: 'article';
  blocks: (
    | ({
        kind: 'heading';
      } & HeadingBlock)
    | ({
        kind: 'image';
      } & ImageBlock)
    | ({
        kind: 'link';
      } & LinkBlock)
    | ({
        kind: 'list';
      } & ListBlock)
    | ({
        kind: 'paragraph';
      } & ParagraphBlock)
    | ({
        kind: 'tip';
      } & TipBlock)
  )[];
};
export type DiyStep = {
  title: string;
  text: string;
  image_key: string | null;
};
export type DiyBody = {
  format: 'diy';
  difficulty: 'easy' | 'moderate' | 'advanced';
  duration_minutes: number | null;
  tools: string[];
  safety_note: string;
  steps: DiyStep[];
};
export type InfographicBody = {
  format: 'infographic';
  image_key: string | null;
  /** What the image says, for readers who cannot see it. */
  description: string;
};
export type QuizAnswer = {
  text: string;
  is_correct: boolean;
  feedback: string;
};
export type QuizQuestion = {
  prompt: string;
  answers: QuizAnswer[];
};
export type QuizBody = {
  format: 'quiz';
  questions: QuizQuestion[];
};
export type Slide = {
  image_key: string;
  title: string;
  caption: string;
};
export type SlideshowBody = {
  format: 'slideshow';
  slides: Slide[];
};
export type VideoBody = {
  format: 'video';
  /** The URL of an MP4 file or HLS playlist. A URL that starts with '/' is relative to this server. */
  video_id: string | null;
  transcript: string;
};
export type ContentDetail = {
  id: string;
  format: ContentFormat;
  title: string;
  summary: string;
  topics: Topic[];
  cover_key: string | null;
  /** The number of slides, questions or steps. */
  part_count: number | null;
  /** Set for articles. */
  reading_minutes: number | null;
  /** Null for a draft. */
  published_at: string | null;
  body:
    | ({
        format: 'article';
      } & ArticleBody)
    | ({
        format: 'diy';
      } & DiyBody)
    | ({
        format: 'infographic';
      } & InfographicBody)
    | ({
        format: 'quiz';
      } & QuizBody)
    | ({
        format: 'slideshow';
      } & SlideshowBody)
    | ({
        format: 'video';
      } & VideoBody);
};
export type ContentInput = {
  title: string;
  summary?: string;
  topics?: Topic[];
  cover_key?: string | null;
  body:
    | ({
        format: 'article';
      } & ArticleBody)
    | ({
        format: 'diy';
      } & DiyBody)
    | ({
        format: 'infographic';
      } & InfographicBody)
    | ({
        format: 'quiz';
      } & QuizBody)
    | ({
        format: 'slideshow';
      } & SlideshowBody)
    | ({
        format: 'video';
      } & VideoBody);
};
export type PublicationAction = 'publish' | 'unpublish';
export type EventKind = 'rally' | 'charity_ride' | 'event';
export type EventTimeZone =
  | 'America/New_York'
  | 'America/Chicago'
  | 'America/Denver'
  | 'America/Phoenix'
  | 'America/Los_Angeles'
  | 'America/Anchorage'
  | 'Pacific/Honolulu'
  | 'America/Puerto_Rico';
export type EventSummary = {
  id: string;
  published_at: string | null;
  title: string;
  location_name: string;
  lat: number;
  lng: number;
  photo_key: string | null;
  kind: EventKind;
  starts_at: string;
  ends_at: string;
  time_zone: EventTimeZone;
  local_starts_at: string;
  local_ends_at: string;
  time_zone_abbreviation: string;
  has_ended: boolean;
};
export type PageEventSummary = {
  items: EventSummary[];
  next_cursor: string | null;
};
export type EventDetail = {
  id: string;
  published_at: string | null;
  title: string;
  location_name: string;
  lat: number;
  lng: number;
  photo_key: string | null;
  kind: EventKind;
  starts_at: string;
  ends_at: string;
  time_zone: EventTimeZone;
  local_starts_at: string;
  local_ends_at: string;
  time_zone_abbreviation: string;
  has_ended: boolean;
  description: string;
};
export type EventInput = {
  title: string;
  description?: string;
  location_name?: string;
  lat: number;
  lng: number;
  photo_key?: string | null;
  kind: EventKind;
  /** A value without a UTC offset is a local time in `time_zone`. */
  starts_at: string;
  /** A value without a UTC offset is a local time in `time_zone`. */
  ends_at: string;
  time_zone: EventTimeZone;
};
export type PlaceCategory = 'sight' | 'route' | 'bar';
export type PlaceSummary = {
  id: string;
  published_at: string | null;
  title: string;
  location_name: string;
  lat: number;
  lng: number;
  photo_key: string | null;
  category: PlaceCategory;
  length_miles: number | null;
};
export type PagePlaceSummary = {
  items: PlaceSummary[];
  next_cursor: string | null;
};
export type PlaceDetail = {
  id: string;
  published_at: string | null;
  title: string;
  location_name: string;
  lat: number;
  lng: number;
  photo_key: string | null;
  category: PlaceCategory;
  length_miles: number | null;
  description: string;
  route_points: [number, number][][] | null;
};
export type PlaceInput = {
  title: string;
  description?: string;
  location_name?: string;
  lat: number;
  lng: number;
  photo_key?: string | null;
  category: PlaceCategory;
  route_points?: [number, number][][] | null;
};
export type ImportedRoute = {
  route_points: [number, number][][];
  length_miles: number;
  /** Points left out because they lie far from the rest of the route. */
  stray_point_count: number;
};
export type BodyParseGpx = {
  file: Blob;
};
export type NearbyPlace = {
  id: string;
  published_at: string | null;
  title: string;
  location_name: string;
  lat: number;
  lng: number;
  photo_key: string | null;
  category: PlaceCategory;
  length_miles: number | null;
  /** With `nearest_lng`, the point of the place nearest to the query's origin. */
  nearest_lat: number;
  nearest_lng: number;
};
export type PageNearbyPlace = {
  items: NearbyPlace[];
  next_cursor: string | null;
};
export type GuestPreferences = {
  topics: Topic[];
  home_zip: string | null;
};
export type OutstandingReason =
  'payment' | 'delivery' | 'title' | 'guarantee' | 'refund' | 'pickup' | 'trade_credit' | 'payout';
export type OutstandingItem = {
  subject_type: SubjectType;
  subject_id: string;
  subject_title: string;
  reason: OutstandingReason;
};
export type AccountDeletionStatus = {
  requested_at: string | null;
  /** What the deletion waits for. */
  outstanding_items: OutstandingItem[];
};
export type AccountDeletionResult = {
  is_completed: boolean;
};
export type WorkKind =
  | 'price_sale'
  | 'price_trade'
  | 'revise_trade'
  | 'inspect_sale'
  | 'send_lien_payoff'
  | 'resolve_failed_payout'
  | 'answer_message'
  | 'record_loan_decision'
  | 'record_funding'
  | 'collect_balance'
  | 'collect_shortfall'
  | 'collect_trade_paperwork'
  | 'start_paperwork'
  | 'schedule_delivery'
  | 'deliver'
  | 'review_refund'
  | 'send_refund'
  | 'send_title'
  | 'trace_title'
  | 'start_pickup'
  | 'create_listing';
export type WorkTarget = 'offer' | 'order' | 'loan' | 'thread';
export type WorkItem = {
  kind: WorkKind;
  /** The type of the record on which staff act. */
  target_type: WorkTarget;
  target_id: string;
  due_at: string;
  vehicle_title: string;
  photo_key: string | null;
  is_photo_private: boolean;
  amount_cents: number | null;
  id: string;
};
export type WorkCategory =
  'pricing' | 'payouts' | 'messages' | 'finance' | 'balances' | 'deliveries' | 'refunds' | 'titles' | 'intake';
export type WorkCategoryCount = {
  category: WorkCategory;
  item_count: number;
};
export type WorkQueuePage = {
  items: WorkItem[];
  next_cursor: string | null;
  /** Every category, whichever one the request selects. */
  counts: WorkCategoryCount[];
  next_payout_cutoff_at: string;
};
export type RecordSearchResults = {
  orders: OrderSummary[];
  offers: OfferSummary[];
  vehicles: VehicleSummary[];
  has_more: boolean;
};
export type ComparableScope = 'model' | 'make';
export type ComparableKind = 'open_offer' | 'accepted_offer' | 'unaccepted_offer' | 'sale';
export type Comparable = {
  /** The id of the order for a sale, and of the offer otherwise. */
  id: string;
  kind: ComparableKind;
  created_at: string;
  year: number;
  make: string;
  model: string;
  mileage: number | null;
  engine_hours: number | null;
  condition: number;
  amount_cents: number;
};
export type OfferEstimate = {
  typical_cents: number;
  min_cents: number;
  max_cents: number;
};
export type OfferComparables = {
  scope: ComparableScope;
  items: Comparable[];
  estimate: OfferEstimate | null;
};
export type OfferListing = {
  /** Null until the collected vehicle is in the inventory. */
  vehicle_id: string | null;
};
export type ImportField =
  | 'vin'
  | 'vin_format'
  | 'type'
  | 'year'
  | 'make'
  | 'model'
  | 'trim'
  | 'name'
  | 'mileage'
  | 'mileage_unit'
  | 'engine_hours'
  | 'condition'
  | 'price_cents'
  | 'title_status'
  | 'description';
export type ImportColumn = {
  header: string;
  /** Null when the import ignores the column. */
  field: ImportField | null;
};
export type ImportRowError = {
  /** As a spreadsheet shows it, from 1. */
  row_number: number;
  /** Null when the error concerns the whole row. */
  field: ImportField | null;
  /** Null when the file has no column for `field`. */
  header: string | null;
  value: string;
  code: string;
  message: string;
};
export type ImportOutcome = 'create' | 'update' | 'unchanged' | 'has_order';
export type ImportRowPreview = {
  row_number: number;
  outcome: ImportOutcome;
  vin: string;
  type: VehicleType;
  year: number;
  make: string;
  model: string;
  mileage: number | null;
  engine_hours: number | null;
  price_cents: number;
  stored_price_cents: number | null;
  changed_fields: ImportField[];
};
export type ImportReport = {
  create_count: number;
  update_count: number;
  unchanged_count: number;
  has_order_count: number;
  invalid_count: number;
  /** New vehicles whose row names no type. */
  default_type_count: number;
  /** New vehicles whose row has no condition grade. */
  default_condition_count: number;
  columns: ImportColumn[];
  /** The first 100. */
  errors: ImportRowError[];
  /** The first 50 that are not unchanged, with updates first. */
  rows: ImportRowPreview[];
  has_more_errors: boolean;
};
export type BodyPreviewInventoryImport = {
  file: Blob;
};
export type ImportCounts = {
  create_count: number;
  update_count: number;
  unchanged_count: number;
  has_order_count: number;
  invalid_count: number;
  /** New vehicles whose row names no type. */
  default_type_count: number;
  /** New vehicles whose row has no condition grade. */
  default_condition_count: number;
};
export type BodyImportInventory = {
  file: Blob;
};
export type LedgerReportLine = {
  id: string;
  created_at: string;
  kind: PaymentKind;
  /** Positive when the operator received it. */
  signed_amount_cents: number;
  subject_type: SubjectType;
  subject_id: string;
  order_number: string | null;
  vehicle_title: string;
  vin: string;
  customer_name: string;
  /** Null once the account is deleted. */
  customer_email: string | null;
  payment_ref: string | null;
};
export type PageLedgerReportLine = {
  items: LedgerReportLine[];
  next_cursor: string | null;
};
export type LedgerPeriod = 'this_month' | 'last_month' | 'this_year' | 'last_year' | 'all';
export type LedgerTotals = {
  received_cents: number;
  sent_cents: number;
  net_cents: number;
};
export const {
  useGetHealthQuery,
  useGetReadinessQuery,
  useGetStorePolicyQuery,
  useListVehiclesQuery,
  useListVehicleMakesQuery,
  useGetVehicleQuery,
  useListSavedVehiclesQuery,
  useListSavedVehicleIdsQuery,
  useSaveVehicleMutation,
  useUnsaveVehicleMutation,
  useListInventoryQuery,
  useCreateVehicleMutation,
  useGetInventoryVehicleQuery,
  useUpdateVehicleMutation,
  useApplyVehicleActionMutation,
  useUploadMediaMutation,
  useDownloadMediaQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useDeleteSessionMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  usePreviewOrderQuery,
  useGetOrderBillOfSaleQuery,
  useCreateOrderMutation,
  useListOrdersQuery,
  useGetOrderQuery,
  usePayDepositMutation,
  useCancelOrderMutation,
  useConfirmTitleMutation,
  useRequestRefundMutation,
  useWithdrawRefundMutation,
  useListStaffOrdersQuery,
  useGetStaffOrderQuery,
  useRecordOrderPaymentMutation,
  useExtendOrderBalanceMutation,
  useStartOrderPaperworkMutation,
  useScheduleOrderDeliveryMutation,
  useRecordOrderDeliveryMutation,
  useFailTradeInspectionMutation,
  useCancelOrderAsStaffMutation,
  useRecordTitleSentMutation,
  useRecordTitleReceivedMutation,
  useCompleteOrderRefundMutation,
  useRejectOrderRefundMutation,
  useRecordOrderRefundMutation,
  useAttachOrderDocumentMutation,
  useRemoveOrderDocumentMutation,
  useCreateFinanceApplicationMutation,
  useSelectFinanceQuoteMutation,
  useListLoansQuery,
  useGetLoanQuery,
  useApproveLoanMutation,
  useDeclineLoanMutation,
  useListOffersQuery,
  useCreateOfferMutation,
  useGetOfferQuery,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useWithdrawOfferMutation,
  useSetOfferBankAccountMutation,
  useSetOfferPickupAddressMutation,
  useSetOfferDocumentsMutation,
  useListOfferQueueQuery,
  useGetStaffOfferQuery,
  usePriceOfferMutation,
  useRefuseOfferMutation,
  useRequestOfferDocumentsMutation,
  useRecordOfferShortfallMutation,
  useStartOfferPickupMutation,
  usePassOfferInspectionMutation,
  useReviseOfferMutation,
  useRejectOfferMutation,
  useRecordOfferPayoutMutation,
  useDownloadOfferBillOfSaleQuery,
  useGetPricesAfterTradeQuery,
  useGetLatestFinanceApplicationQuery,
  useListNotificationsQuery,
  useCountUnreadNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useListThreadsQuery,
  useGetThreadQuery,
  useListMessagesQuery,
  useSendMessageMutation,
  useMarkThreadReadMutation,
  useListStaffThreadsQuery,
  useResolveThreadMutation,
  useListSavedSearchesQuery,
  useSaveSearchMutation,
  useGetSavedSearchQuery,
  useDeleteSavedSearchMutation,
  useSetSavedSearchAlertMutation,
  useGetSavedVehicleAlertsQuery,
  useSetSavedVehicleAlertMutation,
  useListStaffContentQuery,
  useCreateContentItemMutation,
  useGetStaffContentItemQuery,
  useUpdateContentItemMutation,
  useDeleteContentItemMutation,
  useApplyContentActionMutation,
  useListContentQuery,
  useGetContentItemQuery,
  useListStaffEventsQuery,
  useCreateEventMutation,
  useGetStaffEventQuery,
  useUpdateEventMutation,
  useDeleteEventMutation,
  useApplyEventActionMutation,
  useListStaffPlacesQuery,
  useCreatePlaceMutation,
  useParseGpxMutation,
  useGetStaffPlaceQuery,
  useUpdatePlaceMutation,
  useDeletePlaceMutation,
  useApplyPlaceActionMutation,
  useListEventsQuery,
  useGetEventQuery,
  useDownloadEventCalendarQuery,
  useListPlacesQuery,
  useGetPlaceQuery,
  useDownloadRouteGpxQuery,
  useMergeGuestPreferencesMutation,
  useGetAccountDeletionQuery,
  useRequestAccountDeletionMutation,
  useWithdrawAccountDeletionMutation,
  useListWorkQueueQuery,
  useSearchRecordsQuery,
  useGetOfferComparablesQuery,
  useGetOfferListingQuery,
  useCreateOfferListingMutation,
  usePreviewInventoryImportQuery,
  useImportInventoryMutation,
  useListLedgerQuery,
  useGetLedgerTotalsQuery,
  useExportLedgerQuery,
} = injectedRtkApi;
