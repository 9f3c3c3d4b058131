//! Parsers for Brazilian identifiers and payment codes. They accept text as it is typed or pasted,
//! and do no I/O.

pub mod cep;
mod check_digit;
pub mod cnpj;
pub mod contact;
pub mod cpf;
pub mod email;
pub mod error;
pub mod person_name;
pub mod phone;
pub mod plate;
#[cfg(test)]
mod test_support;
pub mod text;
