//! Identity photos, stored as files named by random ids.

use std::path::PathBuf;

use anyhow::Context;
use axum::body::Bytes;
use tokio::fs;
use tokio::sync::Semaphore;
use uuid::Uuid;

use crate::config::Config;
use crate::domain::onboarding::photo::{PhotoError, reencode_photo};
use crate::error::{OrInvalidField, Result};

/// A decoded photo takes up to 130 MB, whatever the size of its file.
static DECODING_PERMITS: Semaphore = Semaphore::const_new(2);

/// Unchecked content, as uploaded.
#[derive(Default)]
pub struct PhotoUploads {
    pub selfie: Option<Bytes>,
    pub document: Option<Bytes>,
}

/// A checked JPEG with no metadata.
pub(super) struct Photo(Vec<u8>);

/// Refuses a missing or invalid `upload` as an error of `field`.
pub(super) async fn prepare_photo(field: &str, upload: Option<Bytes>) -> Result<Photo> {
    let bytes = upload.ok_or(PhotoError::Missing).or_invalid_field(field)?;
    let permit = DECODING_PERMITS.acquire().await.context("decoding semaphore is closed")?;
    let task = tokio::task::spawn_blocking(move || {
        // Held by the thread, so that a cancelled request cannot free it early.
        let _permit = permit;
        reencode_photo(&bytes)
    });
    task.await.context("photo decoding panicked")?.map(Photo).or_invalid_field(field)
}

pub(super) async fn prepare_optional_photo(
    field: &str,
    upload: Option<Bytes>,
) -> Result<Option<Photo>> {
    if upload.is_none() {
        return Ok(None);
    }
    prepare_photo(field, upload).await.map(Some)
}

/// Writes the photo and returns its id. Call it after every check that can refuse the request, so
/// that a refusal leaves no file.
pub(super) async fn store_photo(config: &Config, photo: Photo) -> anyhow::Result<Uuid> {
    let photo_id = Uuid::new_v4();
    let path = get_photo_path(config, photo_id);
    fs::create_dir_all(path.parent().context("photo path has no directory")?).await?;
    fs::write(&path, photo.0).await.context("cannot write in PHOTO_DIRECTORY")?;
    fs::File::options().write(true).open(path).await?.sync_all().await?;
    Ok(photo_id)
}

/// The first two characters of the id name a subdirectory, which keeps each directory small.
pub fn get_photo_path(config: &Config, photo_id: Uuid) -> PathBuf {
    let file_name = format!("{photo_id}.jpg");
    config.photo_directory.join(&file_name[..2]).join(file_name)
}
