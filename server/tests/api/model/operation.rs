//! The steps of a sequence. Amounts are in centavos. A `usize` is the index of a driver or a pump,
//! or of an earlier accepted transfer, bill, order or reservation.

pub const DRIVER_COUNT: usize = 3;
/// Fewer than the drivers, so that they compete for a pump.
pub const PUMP_COUNT: usize = 2;
/// Not a divisor of 1,000, so that cashback is rounded.
pub const CASHBACK_CENTS_PER_LITRE: i64 = 7;

/// `Err` holds the code of a refusal, or the reason of a declined webhook.
pub type Outcome = Result<(), &'static str>;

#[derive(Debug, PartialEq)]
pub struct AccountFigures {
    pub balance_cents: i64,
    pub held_cents: i64,
    pub receivable_cents: i64,
}

#[derive(Clone, Copy, Debug)]
pub enum Operation {
    ReceivePix {
        driver: usize,
        amount: i64,
    },
    SendPix {
        driver: usize,
        recipient: PixParty,
        amount: i64,
        reply: GatewayReply,
    },
    SendPixRefund {
        driver: usize,
        transfer: usize,
        amount: i64,
        reply: GatewayReply,
    },
    ReceivePixRefund {
        transfer: usize,
        amount: i64,
    },
    ReportPixResult {
        transfer: usize,
        status: PaymentStatus,
    },

    PayBill {
        driver: usize,
        boleto: Boleto,
        reply: GatewayReply,
    },
    /// Asks for tomorrow.
    ScheduleBill {
        driver: usize,
        boleto: Boleto,
    },
    CancelBill {
        driver: usize,
        bill: usize,
    },
    ReportBillResult {
        driver: usize,
        bill: usize,
        status: PaymentStatus,
    },

    AuthoriseFuel {
        driver: usize,
        pump: usize,
        amount: i64,
    },
    StartOrder {
        order: usize,
    },
    SettleOrder {
        order: usize,
        caller: Caller,
        report: FuelReport,
    },
    CancelOrder {
        order: usize,
        caller: Caller,
    },
    ReverseOrder {
        order: usize,
        caller: Caller,
    },
    ReserveFuel {
        driver: usize,
        amount: i64,
    },
    RedeemReservation {
        reservation: usize,
        pump: usize,
    },
    CancelReservation {
        driver: usize,
        reservation: usize,
    },
    RecordPayout {
        amount: i64,
    },

    AuthoriseCard(CardEvent),
    CaptureCard(CardEvent),
    ReverseCard(CardEvent),
    RefundCard(CardEvent),
    SetCardFrozen {
        driver: usize,
        is_frozen: bool,
    },

    /// A negative `amount` is a debit.
    PostAdjustment {
        driver: usize,
        amount: i64,
    },
    /// The same, against the payable of the order's station.
    AdjustOrder {
        driver: usize,
        order: usize,
        amount: i64,
    },
    SetAccountBlocked {
        driver: usize,
        is_blocked: bool,
    },
    /// Sends again the payment or webhook that was `distance` requests before the last one.
    RepeatRequest {
        distance: usize,
    },
    /// Runs the due jobs too. The gateway gives `reply` to the payments that they submit.
    AdvanceClock {
        minutes: i64,
        reply: GatewayReply,
    },
}

/// `None` is an outage.
pub type GatewayReply = Option<PaymentStatus>;

#[derive(Clone, Copy, Debug, PartialEq, serde::Serialize)]
#[serde(rename_all = "snake_case")]
pub enum PaymentStatus {
    Pending,
    Completed,
    Rejected,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum PixParty {
    Driver(usize),
    ExternalPerson,
    ExternalCompany,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Caller {
    Driver(usize),
    Station,
    Staff,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct FuelReport {
    pub amount: i64,
    pub litres_milli: i64,
    pub is_diesel: bool,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Boleto {
    pub number: usize,
    pub amount: i64,
    pub is_open_amount: bool,
}

/// Events with the same `authorisation_number` belong to one purchase or withdrawal.
#[derive(Clone, Copy, Debug)]
pub struct CardEvent {
    pub driver: usize,
    pub authorisation_number: usize,
    pub amount: i64,
}
