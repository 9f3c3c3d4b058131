use crate::error::{AppError, Problem, is_constraint_violation};

/// The unique index, its field, and the message.
const UNIQUE_FIELDS: [(&str, &str, &str); 3] = [
    ("drivers_by_cpf", "cpf", "Este CPF já tem conta. Entre nela ou fale com o atendimento."),
    ("drivers_by_phone", "phone", "Este celular já está em outra conta."),
    ("drivers_by_email", "email", "Este e-mail já está em outra conta."),
];

/// Turns a write that duplicates a CPF, phone or e-mail into a refusal of that field.
pub(super) fn refuse_duplicate(error: sqlx::Error) -> AppError {
    match UNIQUE_FIELDS.iter().find(|(index, ..)| is_constraint_violation(&error, index)) {
        Some((_, field, message)) => Problem::from_invalid_field(field, *message).into(),
        None => error.into(),
    }
}
