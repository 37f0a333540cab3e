// Writes occlusionMap. The sample pattern repeats every 2 pixels, so that sampleBlurred() cancels it.
out vec4 occlusionOutput;

const int SAMPLE_COUNT = 14;
const mat2 GOLDEN_ROTATION = mat2(-0.737369, 0.67549, -0.67549, -0.737369);

vec4 sampleShadowMap(sampler2D map, vec2 clipPoint) {
  return textureLod(map, clipPoint * 0.5 + 0.5, 0.0);
}

vec3 findGroundPoint() {
  vec4 farPoint = inverseViewProjection * vec4(screenPoint * 2.0 - 1.0, 1.0, 1.0);
  vec3 direction = farPoint.xyz / farPoint.w - viewPosition;
  return viewPosition + direction * (groundHeight + 0.07 - viewPosition.y) / direction.y;
}

void main() {
  vec4 position = textureLod(positionMap, screenPoint, 0.0);
  vec3 normal = textureLod(normalMap, screenPoint, 0.0).xyz;
  vec2 keyPoint = (keyShadowMatrix * vec4(position.xyz + normal * 0.02, 1.0)).xy;
  vec2 groundPoint = (undersideMatrix * vec4(findGroundPoint(), 1.0)).xy;

  float phase = (dot(mod(floor(gl_FragCoord.xy), 2.0), vec2(1.0, 2.0)) + 0.5) / 4.0;
  vec2 direction = vec2(cos(phase * TAU), sin(phase * TAU));
  vec3 sum = vec3(0.0);
  for (int index = 0; index < SAMPLE_COUNT; index++) {
    float fraction = (float(index) + phase) / float(SAMPLE_COUNT);
    direction = GOLDEN_ROTATION * direction;

    vec4 neighbor = textureLod(positionMap, screenPoint + direction * (0.004 + 0.09 * fraction * fraction), 0.0);
    vec3 toNeighbor = neighbor.xyz - position.xyz;
    float neighborDistance = length(toNeighbor) + 0.001;
    sum.x += min(neighbor.w, 1.0) * max(dot(normal, toNeighbor) / neighborDistance - 0.08, 0.0) * fadeOut(0.3, 0.9, neighborDistance);

    vec4 blocker = sampleShadowMap(keyShadowMap, keyPoint + direction * 0.03 * sqrt(fraction));
    vec3 toBlocker = blocker.xyz - position.xyz;
    sum.y += min(blocker.w, 1.0) * smoothstep(0.01, 0.04, min(dot(toBlocker, normal), dot(toBlocker, keyDirection)));

    vec4 underside = sampleShadowMap(undersideMap, groundPoint + direction * 0.11 * fraction);
    sum.z += min(underside.w, 1.0) * fadeOut(0.0, 0.8, underside.y - groundHeight);
  }
  vec3 mean = sum / float(SAMPLE_COUNT);
  occlusionOutput = vec4(1.0 - mean.xy * vec2(2.5, 1.0) * min(position.w, 1.0), mean.z, 1.0);
}
