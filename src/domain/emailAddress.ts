import * as v from "valibot";

/** The longest address that SMTP can deliver to. */
const MAX_EMAIL_LENGTH = 254;

const INVALID_MESSAGE = "Enter an address like name@example.com.";

export const emailAddressSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty("Enter your email address."),
  v.maxLength(MAX_EMAIL_LENGTH, INVALID_MESSAGE),
  v.rfcEmail(INVALID_MESSAGE),
  // rfcEmail accepts a domain without a dot, which is a typing error in practice.
  v.regex(/\.[^@.]+$/, INVALID_MESSAGE),
);
