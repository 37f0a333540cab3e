// One pixel of the geometry buffer.
struct Fragment {
  vec3 position;
  vec3 normal;
  vec3 view; // From the camera to the surface.
  vec3 localPosition;
  vec4 rotation;
  float variation;
};

// Reads the current pixel, and discards it unless it belongs to the current part.
Fragment readFragment() {
  ivec2 pixel = ivec2(gl_FragCoord.xy);
  vec4 position = texelFetch(positionMap, pixel, 0);
  if (position.w != partNumber) discard;
  vec4 local = texelFetch(localPositionMap, pixel, 0);
  vec3 normal = texelFetch(normalMap, pixel, 0).xyz;
  vec4 rotation = texelFetch(rotationMap, pixel, 0);
  return Fragment(position.xyz, normal, normalize(position.xyz - viewPosition), local.xyz, rotation, local.w);
}

vec3 rotateToWorld(vec4 rotation, vec3 direction) {
  return direction + 2.0 * cross(rotation.xyz, cross(rotation.xyz, direction) + rotation.w * direction);
}

vec3 rotateToLocal(vec4 rotation, vec3 direction) {
  return rotateToWorld(vec4(-rotation.xyz, rotation.w), direction);
}

// Returns the mean of four bilinear samples, each `radius` texels from `point` on both axes.
vec4 sampleBlurred(sampler2D map, vec2 point, float radius) {
  vec2 offset = radius / vec2(textureSize(map, 0));
  vec2 mirrored = vec2(offset.x, -offset.y);
  return 0.25 * (textureLod(map, point + offset, 0.0) + textureLod(map, point - offset, 0.0)
    + textureLod(map, point + mirrored, 0.0) + textureLod(map, point - mirrored, 0.0));
}
