import { hasPremium, NO_ENTITLEMENT } from "contracts/entitlement";

const expiresAt = Date.parse("2027-02-01T12:00:00Z");
const entitlement = { ...NO_ENTITLEMENT, premium: true, expiresAt };

describe("hasPremium", () => {
  it("is true until the last millisecond of the 3 days after expiresAt", () => {
    expect(hasPremium(entitlement, Date.parse("2027-02-04T11:59:59.999Z"))).toBe(true);
  });

  it("is false from expiresAt plus 3 days", () => {
    expect(hasPremium(entitlement, Date.parse("2027-02-04T12:00:00Z"))).toBe(false);
  });

  it("is false before expiresAt once the store has cleared premium", () => {
    expect(hasPremium({ ...entitlement, premium: false }, expiresAt - 1)).toBe(false);
  });

  it("is false for an entitlement without expiresAt", () => {
    expect(hasPremium({ ...entitlement, expiresAt: null }, 0)).toBe(false);
  });
});
