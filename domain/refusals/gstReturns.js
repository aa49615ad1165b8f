export const GST_RETURN_REFUSALS = {};
