use serde_json::Value;

/// Returns `object` with the fields of `overrides` added or replaced.
pub fn merge_fields(mut object: Value, overrides: Value) -> Value {
    object.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    object
}
