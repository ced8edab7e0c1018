import { createAppConfig } from "../../app.config";
import { PRODUCTION_ENVIRONMENT, PRODUCTION_VARIABLES } from "test/native/productionEnvironment";

const VARIABLE_NAMES = Object.keys(PRODUCTION_VARIABLES);

describe("createAppConfig", () => {
  it("names every missing variable under the production build profile", () => {
    expect(() => createAppConfig({ EAS_BUILD_PROFILE: "production" })).toThrow(
      VARIABLE_NAMES.join(", "),
    );
  });

  it.each(VARIABLE_NAMES)("rejects a blank %s under the production build profile", (name) => {
    expect(() => createAppConfig({ ...PRODUCTION_ENVIRONMENT, [name]: " " })).toThrow(
      new RegExp(`: ${name}$`),
    );
  });

  it("requires no variable under the development build profile", () => {
    expect(() => createAppConfig({ EAS_BUILD_PROFILE: "development" })).not.toThrow();
  });

  it("gives the development variant its own name and identifiers", () => {
    const config = createAppConfig({ APP_VARIANT: "development", APP_ID: "org.example.gate" });

    expect(config).toMatchObject({
      name: "Doorpost Dev",
      ios: { bundleIdentifier: "org.example.gate.dev" },
      android: { package: "org.example.gate.dev" },
    });
  });
});
