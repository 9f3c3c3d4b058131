use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageReader};

use crate::domain::formats::error::FormatError;

pub const MAX_PHOTO_BYTES: usize = 5 * 1024 * 1024;
const MAX_SIDE_PIXELS: u32 = 4096;
const JPEG_QUALITY: u8 = 85;

/// Returns a JPEG or PNG as an upright JPEG. Only the pixels are copied, so no metadata survives.
pub fn reencode_photo(bytes: &[u8]) -> Result<Vec<u8>, PhotoError> {
    let reader = ImageReader::with_format(Cursor::new(bytes), image::guess_format(bytes)?);
    let mut decoder = reader.into_decoder()?;
    let (width, height) = decoder.dimensions();
    if width.max(height) > MAX_SIDE_PIXELS {
        return Err(PhotoError::TooManyPixels);
    }
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    image.apply_orientation(orientation);

    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY).encode_image(&image.into_rgb8())?;
    Ok(jpeg)
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum PhotoError {
    #[error("photo is missing")]
    Missing,
    #[error("content is not a complete JPEG or PNG image")]
    InvalidImage,
    #[error("width or height exceeds {MAX_SIDE_PIXELS} pixels")]
    TooManyPixels,
}

impl From<ImageError> for PhotoError {
    fn from(error: ImageError) -> Self {
        match error {
            ImageError::Limits(_) => Self::TooManyPixels,
            _ => Self::InvalidImage,
        }
    }
}

impl FormatError for PhotoError {
    fn code(&self) -> &'static str {
        match self {
            Self::Missing => "missing_photo",
            Self::InvalidImage => "invalid_image",
            Self::TooManyPixels => "too_many_pixels",
        }
    }

    fn title(&self) -> &'static str {
        match self {
            Self::Missing => "Falta enviar a foto.",
            Self::InvalidImage => "O arquivo não é uma foto em JPEG ou PNG. Tire a foto de novo.",
            Self::TooManyPixels => "A foto é grande demais. O limite é de 4.096 pixels por lado.",
        }
    }
}
