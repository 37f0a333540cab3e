// Traces the view ray through the inside of a transparent stone.
const int BOUNCE_COUNT = 3;

// Returns the outward normal (xyz) and the distance (w) at which a ray leaves the stone.
vec4 findExit(vec3 origin, vec3 direction) {
  vec4 exit = vec4(direction, 99.0);
  for (int index = 0; index < faceCount; index++) {
    vec4 face = faces[index];
    float approach = dot(face.xyz, direction);
    float rayLength = max(face.w - dot(face.xyz, origin), 0.001) / max(approach, 1e-6);
    exit = mix(exit, vec4(face.xyz, rayLength), bvec4(rayLength < exit.w));
  }
  if (faceCount > 0) return exit;

  vec3 radii = max(extent, 0.5);
  vec3 scaledDirection = direction / radii;
  float chord = max(-2.0 * dot(origin / radii, scaledDirection) / dot(scaledDirection, scaledDirection), 0.6);
  return vec4(normalize((origin + direction * chord) / (radii * radii)), chord);
}

// Returns the brightness of a healed fracture that the ray segment crosses. `random` selects its plane.
float sampleVeil(vec3 origin, vec3 direction, float rayLength, vec3 random) {
  vec3 normal = normalize(random - 0.5);
  float crossing = dot((random.yzx - 0.6) * extent - origin, normal) / dot(direction, normal);
  vec4 noise = sampleFractal((origin + direction * clamp(crossing, 0.0, rayLength)) * 1.3 + random * 20.0, 4);
  float isCrossed = step(0.0, crossing) * step(crossing, rayLength);
  return isCrossed * smoothstep(0.02, 0.035, noise.x) * fadeOut(-0.08, 0.26, noise.x) * (1.0 + 2.4 * noise.y);
}

// Returns the backlight filtered by the stone. Dim light is more saturated, which keeps pale stones from turning gray.
vec3 filterBacklight(Fragment fragment, vec3 origin, vec3 direction, vec3 color, float opticalDepth) {
  float backlight = sampleBacklight(rotateToWorld(fragment.rotation, direction + origin / extent * 0.2));
  // A flawless cut stone has harder contrast, and its brightest flashes are dispersed into colors.
  vec3 fire = 1.0 + 0.5 * smoothstep(0.55, 0.9, sin(direction.y * 9.0 + direction.z * 7.0)) * cos(direction.x * 14.0 + vec3(0.0, 2.1, 4.2));
  vec3 light = clarity == 1.0 ? fire * (0.04 + pow(backlight, 1.7) * 0.72) : vec3(backlight);
  return light * pow(color, vec3(opticalDepth + 0.7 * color.g * max(1.0 - backlight, 0.0)));
}

vec3 traceInterior(Fragment fragment, vec3 normal, vec3 color) {
  float refractiveIndex = (1.0 + sqrt(optics.y)) / (1.0 - sqrt(optics.y));
  float thickness = 2.0 * mix(min(extent.x, min(extent.y, extent.z)), 1.0, 0.35);
  float flaws = min((1.0 - clarity) * 7.0, 1.0);
  vec3 origin = fragment.localPosition;
  vec3 direction = rotateToLocal(fragment.rotation, refract(fragment.view, normal, 1.0 / refractiveIndex));
  vec3 light = vec3(0.0);
  float throughput = 1.0;
  float opticalDepth = 0.5;
  for (int bounce = 0; bounce < BOUNCE_COUNT; bounce++) {
    vec4 exit = findExit(origin, direction);
    vec3 random = hashPoint(vec3(floor(fragment.variation * 255.0), bounce * 17, 5.0));
    light += throughput * flaws * (faceCount > 0 ? 0.65 : 0.15) * sampleVeil(origin, direction, exit.w, random) * pow(color, vec3(opticalDepth + 0.1));

    origin += direction * exit.w;
    opticalDepth += 0.42 * min(exit.w / thickness, 1.6);
    vec3 exitNormal = normalize(exit.xyz + sampleNoise(origin * 2.5 + random * 9.0).xyz * 0.06 * flaws);
    vec3 refracted = refract(direction, -exitNormal, refractiveIndex);
    // refract() returns zero on total internal reflection, so the transmittance is zero too.
    float transmittance = 0.66 * smoothstep(0.0, 0.55, dot(refracted, exitNormal));
    light += throughput * transmittance * filterBacklight(fragment, origin, refracted, color, opticalDepth);
    throughput *= 1.0 - transmittance;
    direction = reflect(direction, exitNormal);
  }
  return light + throughput * filterBacklight(fragment, origin, direction, color, opticalDepth);
}
