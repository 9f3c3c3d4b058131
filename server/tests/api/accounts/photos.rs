use image::codecs::jpeg::JpegEncoder;
use image::{ImageEncoder, RgbImage};
use reqwest::multipart::Form;
use sqlx::PgPool;

use crate::support::accounts::build_png;
use crate::support::app::TestApp;
use crate::support::client::ApiResponse;

/// A TIFF directory whose one entry is orientation 6 (rotate 90°), followed by a marker.
const EXIF: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0GPS-MARKER";

/// Submits a valid selfie with `document`, and asserts that no file is left.
async fn submit_refused_document(pool: PgPool, document: Vec<u8>) -> ApiResponse {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_applicant().await;
    applicant.document = document;
    let response = applicant.submit_application().await;
    assert!(app.list_photo_files().is_empty());
    response
}

/// Uploads a 16×8 JPEG with `EXIF`, and returns the stored file.
async fn store_photo_with_exif(pool: PgPool) -> Vec<u8> {
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(EXIF.to_vec()).unwrap();
    RgbImage::new(16, 8).write_with_encoder(encoder).unwrap();
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_applicant().await;
    (applicant.selfie, applicant.document) = (jpeg.clone(), jpeg);
    applicant.submit_application().await.assert_success();
    std::fs::read(&app.list_photo_files()[0]).unwrap()
}

#[sqlx::test]
async fn refuses_thirty_megabyte_upload(pool: PgPool) {
    submit_refused_document(pool, vec![0; 30 << 20]).await.assert_problem(413, "payload_too_large");
}

#[sqlx::test]
async fn refuses_photo_above_five_megabytes(pool: PgPool) {
    submit_refused_document(pool, vec![0; (5 << 20) + 1])
        .await
        .assert_problem(413, "payload_too_large");
}

#[sqlx::test]
async fn refuses_non_image(pool: PgPool) {
    submit_refused_document(pool, b"%PDF-1.7".to_vec()).await.assert_field_errors(&["document"]);
}

#[sqlx::test]
async fn refuses_truncated_image(pool: PgPool) {
    submit_refused_document(pool, build_png(64, 64)[..50].to_vec())
        .await
        .assert_field_errors(&["document"]);
}

#[sqlx::test]
async fn refuses_image_above_pixel_limit(pool: PgPool) {
    let response = submit_refused_document(pool, build_png(4097, 1)).await;

    assert_eq!(
        response.body["fieldErrors"]["document"],
        "A foto é grande demais. O limite é de 4.096 pixels por lado."
    );
}

#[sqlx::test]
async fn refuses_missing_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = app.create_applicant().await;
    let form = Form::new().text("application", applicant.application.to_string());

    applicant.post_form("/onboarding", form).await.assert_field_errors(&["selfie"]);
}

#[sqlx::test]
async fn stored_photo_has_no_metadata(pool: PgPool) {
    let photo = store_photo_with_exif(pool).await;

    assert!(!String::from_utf8_lossy(&photo).contains("GPS-MARKER"));
}

#[sqlx::test]
async fn stored_photo_is_upright(pool: PgPool) {
    let image = image::load_from_memory(&store_photo_with_exif(pool).await).unwrap();

    assert_eq!((image.width(), image.height()), (8, 16));
}
