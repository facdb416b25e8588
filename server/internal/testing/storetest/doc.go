// Package storetest runs mock App Store and Google Play servers, with generated keys and certificates.
// They follow the stores' published contracts and have not been compared with the real services.
package storetest
