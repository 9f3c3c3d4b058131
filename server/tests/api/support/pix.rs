use serde_json::{Value, json};

pub const INCOMING_ID: &str = "E11111111202701081300aB3dE6gH9jK";

pub fn build_incoming_pix(recipient_cpf: &str, amount_cents: i64) -> Value {
    json!({
        "endToEndId": INCOMING_ID,
        "amountCents": amount_cents,
        "recipientCpf": recipient_cpf,
        "payer": { "name": "João Batista Lima", "document": "02059650593", "institution": "Banco Ipê" },
        "message": "Frete",
    })
}
