use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::cents::Cents;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "transaction_type", rename_all = "snake_case")]
pub enum TransactionType {
    PixOut,
    PixIn,
    Bill,
    Fuel,
    Card,
    Atm,
    Cashback,
    Refund,
    Adjustment,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "transaction_direction", rename_all = "snake_case")]
pub enum Direction {
    In,
    Out,
}

impl Direction {
    /// Returns the change to the driver's balance.
    pub fn apply_sign(self, amount: Cents) -> Cents {
        match self {
            Self::In => amount,
            Self::Out => -amount,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "transaction_status", rename_all = "snake_case")]
pub enum TransactionStatus {
    /// Debited, and waiting for the gateway's result.
    Pending,
    Completed,
    /// Rejected by the gateway. A second posting on the same transaction returned the money.
    Failed,
    /// Completed, then undone by a separate transaction.
    Reversed,
}

/// The other side of a driver's posting.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct SystemAccount {
    pub kind: SystemAccountKind,
    pub station_id: Option<Uuid>,
}

impl SystemAccount {
    pub const PIX: Self = Self::new(SystemAccountKind::Pix);
    pub const BILLS: Self = Self::new(SystemAccountKind::Bills);
    pub const CARD: Self = Self::new(SystemAccountKind::Card);
    pub const CASHBACK_EXPENSE: Self = Self::new(SystemAccountKind::CashbackExpense);
    pub const RECEIVABLE: Self = Self::new(SystemAccountKind::Receivable);
    pub const ADJUSTMENTS: Self = Self::new(SystemAccountKind::Adjustments);

    const fn new(kind: SystemAccountKind) -> Self {
        Self { kind, station_id: None }
    }

    pub fn from_station(station_id: Uuid) -> Self {
        Self { kind: SystemAccountKind::StationPayable, station_id: Some(station_id) }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "system_account", rename_all = "snake_case")]
pub enum SystemAccountKind {
    Pix,
    Bills,
    Card,
    CashbackExpense,
    StationPayable,
    Receivable,
    Adjustments,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "hold_status", rename_all = "snake_case")]
pub enum HoldStatus {
    Open,
    Captured,
    Released,
}
