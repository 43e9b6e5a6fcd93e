package httpapi

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"lampwright/server/internal/apperror"
)

const minCompressedBytes = 2048

// RouterOptions describes the network in front of the server.
type RouterOptions struct {
	// CORSOrigins lists the browser origins that may call the API. Devices need none.
	CORSOrigins []string
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is trusted.
	TrustedProxies []string
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the HTTP handler of the API.
func NewRouter(server *Server, options RouterOptions) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(server.logRequest)
	// Registered before CORS, because native WebSocket clients send an Origin header that is not a browser's.
	router.GET("/events", server.serveEvents)
	if len(options.CORSOrigins) > 0 {
		router.Use(cors.New(cors.Config{
			AllowOrigins: options.CORSOrigins,
			AllowMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
			AllowHeaders: []string{"Authorization", "Content-Type"},
			MaxAge:       2 * time.Hour,
		}))
	}
	router.Use(disableCaching, writeErrorResponse, recoverFromPanic)
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, apperror.New(http.StatusNotFound, "not_found", "no operation %s %s", c.Request.Method, c.Request.URL.Path))
	})

	handler := NewStrictHandlerWithOptions(server, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithInvalidRequest,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	RegisterHandlersWithOptions(router.Group("", server.guardOperation(operations)), handler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithInvalidRequest(c, err) },
	})
	return compressResponses(router)
}

// compressResponses avoids gin-contrib/gzip, which drops a short first write when a longer one follows.
func compressResponses(handler http.Handler) (http.Handler, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.MinSize(minCompressedBytes),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
		gzhttp.ContentTypes([]string{gin.MIMEJSON, "text/csv"}),
	)
	if err != nil {
		return nil, err
	}
	return wrapHandler(handler), nil
}

// disableCaching keeps responses out of a device's HTTP cache, which sign-out does not clear. Photos override it.
func disableCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}

// copyContext keeps Gin's pooled context away from database/sql, which can read it after the handler returns.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
