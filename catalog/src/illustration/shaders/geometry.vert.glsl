uniform mat4 projectionMatrix;
uniform mat4 viewMatrix;

in vec3 position;
in vec3 normal;
in vec3 localPosition;
in vec4 rotation;
in float variation;

out vec3 worldPosition;
out vec3 worldNormal;
out vec4 localPositionAndVariation;
flat out vec4 localRotation;

void main() {
  worldPosition = position;
  worldNormal = normal;
  localPositionAndVariation = vec4(localPosition, variation);
  localRotation = rotation;
  gl_Position = projectionMatrix * (viewMatrix * vec4(position, 1.0));
}
