// The procedural light box around the specimen.
const vec3 FILL_DIRECTION = vec3(0.86, 0.2, 0.47);
const vec3 LOW_DIRECTION = vec3(-0.9, -0.3, 0.32);
const vec3 RIM_DIRECTION = vec3(0.45, 0.62, -0.64);

// Returns the brightness of a rectangular light, blurred by `roughness` at constant energy.
float sampleSoftbox(vec3 direction, vec3 center, vec2 halfSize, float roughness) {
  vec3 right = normalize(vec3(center.z, 0.0, -center.x));
  vec2 point = vec2(dot(direction, right), dot(direction, cross(center, right)));
  float blur = 0.02 + roughness * 0.75;
  float outside = length(max(abs(point) - halfSize + 0.1, 0.0)) - 0.1;
  float gradient = 1.0 + 0.55 * clamp(point.y / halfSize.y, -1.0, 1.0);
  return fadeOut(-blur, blur, outside) * gradient * smoothstep(0.0, 0.5, dot(direction, center)) / (1.0 + 2.5 * roughness);
}

// Returns the light that a surface reflects from `direction`.
float sampleStudio(vec3 direction, float roughness) {
  float panels = sin(direction.x * 5.0 + direction.y * 3.0 + 1.0) * sin(direction.z * 4.0 - direction.y * 4.5);
  float walls = mix(0.24, 0.55, smoothstep(-0.5, 0.9, direction.y)) * exp(panels * 2.1 * fadeOut(0.14, 0.42, roughness));
  return walls
    + 17.0 * sampleSoftbox(direction, keyDirection, vec2(0.3, 0.2), roughness)
    + 5.0 * sampleSoftbox(direction, LOW_DIRECTION, vec2(0.12, 0.35), roughness + 0.2)
    + 3.0 * sampleSoftbox(direction, FILL_DIRECTION, vec2(0.13, 0.5), roughness + 0.06)
    + 4.0 * sampleSoftbox(direction, RIM_DIRECTION, vec2(0.55, 0.25), roughness + 0.15);
}

// Returns the light seen through a stone in `direction`: bright cards between dark flags, which separate the facets.
float sampleBacklight(vec3 direction) {
  float cards = sin(direction.x * 5.5 + direction.z * 2.0 + 0.6) * sin(direction.y * 5.0 - direction.z * 3.0 + 0.9);
  return 0.07 + 0.95 * smoothstep(-0.5, 0.45, cards) + 1.3 * smoothstep(0.45, 1.0, cards) + 2.5 * smoothstep(0.78, 0.95, dot(direction, keyDirection));
}
