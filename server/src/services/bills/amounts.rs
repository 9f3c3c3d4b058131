use crate::domain::cents::Cents;
use crate::error::{Problem, Refusal, Result, require_valid_amount};
use crate::schemas::bills::{BillAmountRange, BillAmounts};

const AMOUNT_EXCEEDS_APPROVAL: Refusal =
    Refusal::new(422, "amount_exceeds_approval", "O valor subiu depois do agendamento.");

/// Returns the amounts to pay, given the issuer's `amounts` and the driver's `requested_amount`.
pub(super) fn apply_requested_amount(
    amounts: BillAmounts,
    requested_amount: Option<Cents>,
) -> Result<BillAmounts> {
    let amount = requested_amount.unwrap_or(amounts.total_cents);
    if let Some(message) = find_amount_error(&amounts, amount) {
        return Err(Problem::from_invalid_field("amountCents", message).into());
    }
    require_valid_amount("amountCents", amount)?;
    if amount == amounts.total_cents {
        return Ok(amounts);
    }
    // The issuer's fine, interest and discount add up to its own total only.
    Ok(BillAmounts {
        amount_cents: amount,
        total_cents: amount,
        amount_range: amounts.amount_range,
        ..BillAmounts::default()
    })
}

/// Returns the amounts that a schedule pays today. Their total never exceeds the approved one.
pub(super) fn apply_approved_amount(
    current: BillAmounts,
    approved: BillAmounts,
) -> Result<BillAmounts> {
    let (current_total, approved_total) = (current.total_cents, approved.total_cents);
    if current.amount_range.is_some() {
        return apply_requested_amount(current, Some(approved_total));
    }
    if current_total > approved_total {
        return Err(AMOUNT_EXCEEDS_APPROVAL
            .with_detail(format!("total_cents {current_total} exceeds approved {approved_total}"))
            .with_title(format!("O valor subiu para {}.", current_total.format_brl()))
            .into());
    }
    Ok(current)
}

fn find_amount_error(amounts: &BillAmounts, amount: Cents) -> Option<String> {
    match amounts.amount_range {
        Some(BillAmountRange { min_cents, .. }) if amount < min_cents => {
            Some(format!("O mínimo desta conta é {}.", min_cents.format_brl()))
        }
        Some(BillAmountRange { max_cents, .. }) if amount > max_cents => {
            Some(format!("O máximo desta conta é {}.", max_cents.format_brl()))
        }
        None if amount != amounts.total_cents => {
            Some(format!("Esta conta só aceita o valor de {}.", amounts.total_cents.format_brl()))
        }
        _ => None,
    }
}
