//! Parsers for Brazilian identifiers and payment codes. They accept text as it is typed or pasted,
//! and do no I/O.

pub mod amount;
pub mod boleto;
pub mod br_code;
pub mod calendar;
pub mod cep;
pub mod check_digit;
pub mod cnpj;
pub mod contact;
pub mod cpf;
pub mod email;
pub mod end_to_end_id;
pub mod error;
pub mod fuel_codes;
pub mod person_name;
pub mod phone;
pub mod pix_key;
pub mod plate;
pub mod tax_id;
pub mod text;

#[cfg(test)]
mod robustness_tests;
#[cfg(test)]
mod test_support;
