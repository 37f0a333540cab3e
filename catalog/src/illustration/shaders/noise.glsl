const float TAU = 6.2831853;
const float NOISE_SIZE = 32.0;
// A rotation that hides the axes of the noise lattice.
const mat3 LATTICE_ROTATION = mat3(0.0, 0.8, 0.6, -0.8, 0.36, -0.48, -0.6, -0.48, 0.64);

vec3 hashPoint(vec3 point) {
  point = fract(point * vec3(0.1031, 0.103, 0.0973));
  point += dot(point, point.yxz + 33.33);
  return fract((point.xxy + point.yxx) * point.zyx);
}

// Returns four independent channels of value noise between -0.5 and 0.5.
vec4 sampleNoise(vec3 point) {
  vec3 fraction = fract(point);
  vec3 eased = floor(point) + fraction * fraction * (3.0 - 2.0 * fraction);
  return textureLod(noiseMap, (eased + 0.5) / NOISE_SIZE, 0.0) - 0.5;
}

vec4 sampleFractal(vec3 point, int octaveCount) {
  vec4 sum = vec4(0.0);
  float amplitude = 0.75;
  for (int octave = 0; octave < octaveCount; octave++) {
    point = LATTICE_ROTATION * point;
    sum += amplitude * sampleNoise(point);
    point *= 2.17;
    amplitude *= 0.56;
  }
  return sum;
}

struct Cell {
  vec3 random;          // Constant across the cell.
  vec3 offset;          // From the cell's center to the point.
  float centerDistance;
  float edgeDistance;
};

// Returns the Voronoi cell of `point`, from the 8 nearest lattice sites.
Cell findCell(vec3 point) {
  point = LATTICE_ROTATION * point;
  vec3 corner = floor(point);
  vec4 nearest = vec4(0.0, 0.0, 0.0, 9.0);
  float secondDistance = 9.0;
  for (int index = 0; index < 8; index++) {
    vec3 site = corner + vec3(index & 1, (index >> 1) & 1, index >> 2);
    vec3 offset = point - site - (hashPoint(site) - 0.5) * 0.72;
    float squaredDistance = dot(offset, offset);
    secondDistance = min(secondDistance, max(squaredDistance, nearest.w));
    nearest = mix(nearest, vec4(site, squaredDistance), bvec4(squaredDistance < nearest.w));
  }
  vec3 offset = point - nearest.xyz - (hashPoint(nearest.xyz) - 0.5) * 0.72;
  float centerDistance = sqrt(nearest.w);
  return Cell(hashPoint(nearest.zxy + 71.0), offset * LATTICE_ROTATION, centerDistance, sqrt(secondDistance) - centerDistance);
}

// Returns the XY offset inside `cell`, rotated by an angle that is random per cell.
vec2 rotateInCell(Cell cell) {
  vec2 axis = normalize(cell.random.yz - 0.5);
  return mat2(axis.x, axis.y, -axis.y, axis.x) * cell.offset.xy;
}

// Returns 1 below `start`, 0 above `end` and a smooth step between them.
float fadeOut(float start, float end, float value) {
  return 1.0 - smoothstep(start, end, value);
}
