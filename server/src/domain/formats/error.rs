/// The rejection of an input. `Display` is for logs and never contains personal data.
pub trait FormatError: std::error::Error {
    /// The stable identifier of the cause, such as `invalid_check_digit`.
    fn code(&self) -> &'static str;

    /// The Portuguese message that names the cause for the user.
    fn title(&self) -> &'static str;
}
