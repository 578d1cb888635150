const NODE_LIBRARIES = /^(firebase|@firebase\/|axios)/;
const NODE_SIDE =
  /node_modules\/(firebase|@firebase\/|@google-cloud\/|@grpc\/|google-|gaxios|axios|jose|jwks-rsa)/;

/** Screens get React Native's builds of libraries, but the network code has to be Node's. */
module.exports = (request, options) => {
  const isNodeSide = NODE_LIBRARIES.test(request) || NODE_SIDE.test(options.basedir);
  return isNodeSide
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require'] })
    : require('@react-native/jest-preset/jest/resolver')(request, options);
};
