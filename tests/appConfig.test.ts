import createAppConfig from "../app.config";

function createConfig(nodeEnv, apiUrl) {
  Object.assign(process.env, { NODE_ENV: nodeEnv, EXPO_PUBLIC_API_URL: apiUrl });
  return createAppConfig();
}

test.each([
  ["", "EXPO_PUBLIC_API_URL is not set"],
  ["  ", "EXPO_PUBLIC_API_URL is not set"],
  ["tides.example.org", "must be an HTTP(S) URL"],
  ["http://tides.example.org", "Use https://"],
])("a release build rejects the API URL %p", (apiUrl, expectedMessage) => {
  expect(() => createConfig("production", apiUrl)).toThrow(expectedMessage);
});

test("a release build accepts an HTTPS URL with surrounding whitespace", () => {
  expect(createConfig("production", " https://tides.example.org/ ").name).toBe("Foreshore");
});

test("a development build accepts an HTTP URL", () => {
  expect(createConfig("development", "http://192.168.1.20:4780").name).toBe("Foreshore");
});
