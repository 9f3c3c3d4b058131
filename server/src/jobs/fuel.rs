use super::Job;
use crate::services::fuel::cashback::credit_due_cashback;
use crate::services::fuel::orders::expire_fuel_orders;
use crate::services::fuel::reservations::expire_fuel_reservations;

pub const JOBS: &[Job] = &[
    Job { name: "expire_fuel_orders", run_batch: |state| Box::pin(expire_fuel_orders(state)) },
    Job {
        name: "expire_fuel_reservations",
        run_batch: |state| Box::pin(expire_fuel_reservations(state)),
    },
    Job { name: "credit_due_cashback", run_batch: |state| Box::pin(credit_due_cashback(state)) },
];
