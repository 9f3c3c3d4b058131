use rand::prelude::*;

use super::Generator;
use crate::model::expected::{Bill, Model, OrderStatus, Transfer};
use crate::model::operation::Operation::{self, *};
use crate::model::operation::{Caller, DRIVER_COUNT, FuelReport, PUMP_COUNT, PixParty};

/// Each exceeds the longest retry delay of a payment. Alone or in sums, they hit every deadline.
const CLOCK_JUMP_MINUTES: [i64; 15] =
    [10, 10, 10, 20, 29, 30, 60, 119, 120, 600, 720, 1_440, 4_320, 10_080, 43_200];

/// Returns `None` if the model has no record that the operation could refer to.
type OperationBuilder = fn(&mut Generator, &Model, usize) -> Option<Operation>;

/// A weight and a builder for each variant of `Operation`. The last argument is a random driver.
pub const BUILDERS: &[(u32, OperationBuilder)] = &[
    (8, |random, _, driver| {
        Some(ReceivePix { driver, amount: random.0.random_range(1..=400_000) })
    }),
    (12, |random, model, driver| {
        let other_driver =
            PixParty::Driver((driver + random.0.random_range(1..DRIVER_COUNT)) % DRIVER_COUNT);
        let recipient = random.select_item(&[
            other_driver,
            PixParty::ExternalPerson,
            PixParty::ExternalCompany,
        ]);
        let amount = random.generate_amount(model.get_max_pix_amount(driver, recipient));
        Some(SendPix { driver, recipient, amount, reply: random.generate_reply() })
    }),
    (4, |random, model, driver| {
        let transfer = random
            .select_original(model, |transfer| transfer.recipient == PixParty::Driver(driver))?;
        let amount = random.generate_amount(model.get_refundable_amount(transfer));
        Some(SendPixRefund { driver, transfer, amount, reply: random.generate_reply() })
    }),
    (3, |random, model, _| {
        let transfer = random.select_original(model, Transfer::is_to_other_bank)?;
        Some(ReceivePixRefund {
            transfer,
            amount: random.generate_amount(model.get_refundable_amount(transfer)),
        })
    }),
    (3, |random, model, _| {
        let transfer = random.select_recent_index(&model.transfers, Transfer::is_to_other_bank)?;
        Some(ReportPixResult { transfer, status: random.generate_status() })
    }),
    (4, |random, model, driver| {
        Some(PayBill {
            driver,
            boleto: random.generate_boleto(model, driver)?,
            reply: random.generate_reply(),
        })
    }),
    (4, |random, model, driver| {
        let boleto = random.generate_boleto(model, driver)?;
        // The server runs due bills in parallel, so two that compete have no predictable winner.
        let mut schedules = model.bills.iter().filter(|bill| bill.is_scheduled());
        schedules
            .all(|bill| bill.driver != driver && bill.boleto != boleto)
            .then_some(ScheduleBill { driver, boleto })
    }),
    (1, |random, model, _| {
        let bill = random.select_preferred_index(&model.bills, Bill::is_scheduled)?;
        Some(CancelBill { driver: model.bills[bill].driver, bill })
    }),
    (2, |random, model, _| {
        let bill = random.select_recent_index(&model.bills, Bill::is_submitted)?;
        Some(ReportBillResult {
            driver: model.bills[bill].driver,
            bill,
            status: random.generate_status(),
        })
    }),
    (8, |random, model, driver| {
        let amount = random.generate_amount(model.get_available_amount(driver));
        Some(AuthoriseFuel { driver, pump: random.0.random_range(0..PUMP_COUNT), amount })
    }),
    (3, |random, model, _| Some(StartOrder { order: random.select_order(model)? })),
    (7, |random, model, _| {
        let order = random.select_order(model)?;
        let amount = random.generate_amount(model.orders[order].max_amount);
        let report = FuelReport {
            amount,
            litres_milli: random.generate_amount(amount * 10),
            is_diesel: random.0.random_bool(0.8),
        };
        Some(SettleOrder {
            order,
            caller: random.select_item(&[Caller::Station, Caller::Staff]),
            report,
        })
    }),
    (2, |random, model, _| {
        let order = random.select_order(model)?;
        let callers = [Caller::Driver(model.orders[order].driver), Caller::Station, Caller::Staff];
        Some(CancelOrder { order, caller: random.select_item(&callers) })
    }),
    (3, |random, model, _| {
        let order = random.select_preferred_index(&model.orders, |order| {
            matches!(model.get_order_status(order), OrderStatus::Settled(_))
        })?;
        Some(ReverseOrder { order, caller: random.select_item(&[Caller::Station, Caller::Staff]) })
    }),
    (4, |random, model, driver| {
        Some(ReserveFuel {
            driver,
            amount: random.generate_amount(model.get_available_amount(driver)),
        })
    }),
    (2, |random, model, _| {
        let reservation = random.select_reservation(model)?;
        Some(RedeemReservation { reservation, pump: random.0.random_range(0..PUMP_COUNT) })
    }),
    (1, |random, model, _| {
        let reservation = random.select_reservation(model)?;
        Some(CancelReservation { driver: model.reservations[reservation].driver, reservation })
    }),
    (2, |random, model, _| {
        Some(RecordPayout { amount: random.generate_amount(model.get_station_payable()) })
    }),
    (6, |random, model, driver| {
        Some(AuthoriseCard(random.generate_card_event(model, driver, 0.8)?))
    }),
    (5, |random, model, driver| Some(CaptureCard(random.generate_card_event(model, driver, 0.2)?))),
    (2, |random, model, driver| Some(ReverseCard(random.generate_card_event(model, driver, 0.2)?))),
    (2, |random, model, driver| Some(RefundCard(random.generate_card_event(model, driver, 0.2)?))),
    (2, |random, _, driver| Some(SetCardFrozen { driver, is_frozen: random.0.random_bool(0.2) })),
    (2, |random, model, driver| {
        let amount = random.generate_amount(model.get_available_amount(driver));
        Some(PostAdjustment { driver, amount: random.select_item(&[amount, -amount]) })
    }),
    (2, |random, model, _| {
        let order = random.select_preferred_index(&model.orders, |order| order.net_charge > 0)?;
        let amount = random.generate_amount(model.orders[order].net_charge);
        let amount = random.select_item(&[amount, -amount]);
        Some(AdjustOrder { driver: model.orders[order].driver, order, amount })
    }),
    (3, |random, _, driver| {
        Some(SetAccountBlocked { driver, is_blocked: random.0.random_bool(0.15) })
    }),
    (8, |random, _, _| Some(RepeatRequest { distance: random.0.random_range(0..20) })),
    (8, |random, _, _| {
        Some(AdvanceClock {
            minutes: random.select_item(&CLOCK_JUMP_MINUTES),
            reply: random.generate_reply(),
        })
    }),
];
